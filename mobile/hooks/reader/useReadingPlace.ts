import { useCallback, useEffect, useRef, useState } from "react";
import { type Place, type ShelfDocument, storePlace } from "@/database/documents";
import { reportFailure } from "@/features/prompts";
import { useServices } from "@/hooks/useServices";

export interface ReadingPlace {
  pageIndex: number;
  /** Counts the jumps, so that one within the same page is seen too. */
  jumpCount: number;
  turnTo: (pageIndex: number) => void;
  /** The block at the top of the screen. It is no state, so scrolling renders nothing. */
  topBlockId: () => string | null;
  onTopBlockChange: (blockId: string | null) => void;
}

/** Where the reader is, saved as it changes. A new `requested` place is jumped to. */
export function useReadingPlace(document: ShelfDocument, requested?: Place): ReadingPlace {
  const { database } = useServices();
  const saved = { pageIndex: document.lastPage, blockId: document.lastBlockId };
  const [jump, setJump] = useState({ ...(requested ?? saved), count: 0, requested });
  const scrolled = useRef({ jump, blockId: jump.blockId });

  if (requested && requested !== jump.requested) {
    setJump({ ...requested, count: jump.count + 1, requested });
  }

  // A look at a note's page must not cost the reader their place. Reading on from it does move it.
  const isOnlyLooking = jump.count === 0 && jump.requested !== undefined;
  const save = useCallback(
    (place: Place) => {
      if (!isOnlyLooking) storePlace(database, document.id, place).catch(reportFailure);
    },
    [database, document.id, isOnlyLooking],
  );
  useEffect(() => save(jump), [save, jump]);

  function topBlockId(): string | null {
    return scrolled.current.jump === jump ? scrolled.current.blockId : jump.blockId;
  }

  return {
    pageIndex: jump.pageIndex,
    jumpCount: jump.count,
    topBlockId,
    turnTo(pageIndex) {
      if (pageIndex < 0 || pageIndex >= document.pageCount || pageIndex === jump.pageIndex) return;
      setJump({ pageIndex, blockId: null, count: jump.count + 1, requested });
    },
    onTopBlockChange(blockId) {
      if (blockId === topBlockId()) return;
      scrolled.current = { jump, blockId };
      save({ pageIndex: jump.pageIndex, blockId });
    },
  };
}
