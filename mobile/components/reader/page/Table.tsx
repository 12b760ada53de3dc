import type { Block } from "@twinleaf/core/blocks";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { type PageTranslation, translatedTextOf } from "@/database/translations";
import { type Grid, gridOf } from "@/features/reading/rows";
import { space, themedStyles } from "@/theme";
import { usePageScope } from "./pageContext";

const WIDTH_A_CHARACTER = 9;
const WIDEST_COLUMN = 260;
/** Columns give up a little of their width before the table has to scroll. */
const TIGHTEST_SQUEEZE = 0.85;

interface TableProps {
  blocks: Block[];
  translation: PageTranslation | null;
  renderBlock: (block: Block) => ReactElement;
}

/** Room for the longest word, and more for more text, which then also takes more lines. */
function widthFor(text: string): number {
  const longestWord = Math.max(...text.split(/\s/).map((word) => word.length));
  const characters = Math.max(longestWord, 3 * Math.sqrt(text.length));
  return Math.min(WIDEST_COLUMN, characters * WIDTH_A_CHARACTER + space.lg);
}

function columnWidths(grid: Grid, translation: PageTranslation | null): number[] {
  return grid[0].map((_, column) => {
    const blocks = grid.flatMap((row) => row[column]);
    const texts = blocks.flatMap(({ id, sourceText }) => [
      sourceText,
      translatedTextOf(translation, id) ?? "",
    ]);
    return Math.max(...texts.map(widthFor));
  });
}

/** Fills its pane, and scrolls sideways where its columns need more. */
export function Table({ blocks, translation, renderBlock }: TableProps): ReactElement {
  const styles = useStyles();
  const scale = usePageScope().textScale * useWindowDimensions().fontScale;
  const grid = gridOf(blocks);
  const widths = columnWidths(grid, translation).map((width) => width * scale);
  const [paneWidth, setPaneWidth] = useState(Infinity);
  const fits = widths.reduce((sum, width) => sum + width) * TIGHTEST_SQUEEZE <= paneWidth;
  const sizes = widths.map((width) => (fits ? { flex: width } : { width }));
  return (
    <ScrollView
      horizontal
      // On iOS, a table that fits yet scrolls would keep the page from lifting its editor.
      scrollEnabled={!fits}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={fits && styles.fitted}
    >
      <View style={[styles.table, fits && styles.fitted]}>
        {grid.map((cells, row) => (
          <View key={row} style={styles.row}>
            {cells.map((cell, column) => (
              <View key={column} style={[styles.cell, sizes[column]]}>
                {cell.map(renderBlock)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const { hairlineWidth } = StyleSheet;

const useStyles = themedStyles((colors) => ({
  fitted: { flex: 1 },
  table: {
    borderTopWidth: hairlineWidth,
    borderLeftWidth: hairlineWidth,
    borderColor: colors.track,
  },
  row: { flexDirection: "row" },
  cell: {
    gap: space.sm,
    padding: space.sm,
    borderRightWidth: hairlineWidth,
    borderBottomWidth: hairlineWidth,
    borderColor: colors.track,
  },
}));
