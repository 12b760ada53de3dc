import type { Block } from "@twinleaf/core/blocks";
import { useDeferredValue, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { groupIntoRows, type Row } from "@/features/reading/rows";

/** The area that a character of prose takes, its share of the margins included. */
const AREA_A_CHARACTER = 350;

/** A page's rows. Opened at its top, the first screenful is drawn before the rest. */
export function useRows(blocks: Block[], opensAtTop: boolean): Row[] {
  const { width, height } = useWindowDimensions();
  const screenful = leading(blocks, (width * height) / AREA_A_CHARACTER);
  const drawn = useDeferredValue(blocks, opensAtTop ? screenful : blocks);
  return useMemo(() => groupIntoRows(drawn), [drawn]);
}

function leading(blocks: Block[], characters: number): Block[] {
  let count = 0;
  for (let taken = 0; taken < characters && count < blocks.length; count++) {
    taken += blocks[count].sourceText.length;
  }
  return blocks.slice(0, count);
}
