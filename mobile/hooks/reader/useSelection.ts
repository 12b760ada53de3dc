import { useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { NOTHING_SELECTED, type Selection, toggleSentences } from "@/features/notes/selection";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import type { Side } from "@/stores/settingsStore";

export interface Selecting {
  /** Null while the reader is not selecting. */
  selection: Selection | null;
  start: () => void;
  toggle: (side: Side, blockId: string, sentenceIndexes: number[]) => void;
  stop: () => void;
}

/** A selection lasts across the panes of its page, and ends with a page turn. */
export function useSelection(pageIndex: number): Selecting {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<{ pageIndex: number; selection: Selection } | null>(null);
  if (state && state.pageIndex !== pageIndex) setState(null);

  const toggle = useCallback<Selecting["toggle"]>(
    (side, blockId, indexes) => {
      system.tick();
      setState((before) => ({
        pageIndex,
        selection: toggleSentences(before?.selection ?? NOTHING_SELECTED, side, blockId, indexes),
      }));
    },
    [system, pageIndex],
  );
  const stop = useCallback(() => setState(null), []);
  useBackButton(state && isFocused ? stop : null);

  return {
    selection: state?.selection ?? null,
    start: () => setState({ pageIndex, selection: NOTHING_SELECTED }),
    toggle,
    stop,
  };
}
