import { type RefObject, useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { Row } from "@/features/reading/rows";
import { useActivity } from "@/stores/activityStore";
import type { ReadingPlace } from "./useReadingPlace";

/** A row with less than this left on screen has been read. */
const LAST_LINE_HEIGHT = 32;

interface ScrollAnchor {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onRowLayout: (row: Row, top: number) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

const holds = (row: Row, blockId?: string | null): boolean =>
  row.blocks.some((block) => block.id === blockId);

/** Opens a page at the reading place, reports the place as it moves, and follows read-aloud. */
export function useScrollAnchor(rows: Row[], place: ReadingPlace): ScrollAnchor {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const rowTops = useRef(new Map<string, number>());
  const hasReaderScrolled = useRef(false);
  const anchorTop = useRef(0);

  const spokenRowId = useActivity(
    ({ speaking }) => speaking && rows.find((row) => holds(row, speaking.blockId))?.id,
  );
  useEffect(() => {
    if (spokenRowId) scrollRef.current?.scrollTo({ y: rowTops.current.get(spokenRowId) });
  }, [spokenRowId]);

  return {
    scrollRef,
    onRowLayout(row, top) {
      rowTops.current.set(row.id, top);
      if (hasReaderScrolled.current || !holds(row, place.topBlockId())) return;
      anchorTop.current = top;
      // The scroll view learns its content's new size a frame after the rows do.
      requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: top, animated: false }));
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // A row near the end cannot reach the top, and our own scroll to it must not move the place.
      const furthest = contentSize.height - layoutMeasurement.height;
      const isAtAnchor = Math.abs(contentOffset.y - Math.min(anchorTop.current, furthest)) < 2;
      if (isAtAnchor && !hasReaderScrolled.current) return;
      hasReaderScrolled.current = true;

      const line = contentOffset.y + LAST_LINE_HEIGHT;
      const topRow = rows.findLast((row) => (rowTops.current.get(row.id) ?? Infinity) <= line);
      place.onTopBlockChange(topRow?.id ?? null);
    },
  };
}
