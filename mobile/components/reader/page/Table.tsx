import type { Block } from "@twinleaf/core/blocks";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { type Grid, gridOf } from "@/features/reading/rows";
import { space, themedStyles } from "@/theme";
import { usePageScope } from "./pageContext";

const WIDTH_A_CHARACTER = 9;
const NARROWEST_COLUMN = 64;
const WIDEST_COLUMN = 260;

interface TableProps {
  blocks: Block[];
  renderBlock: (block: Block) => ReactElement;
}

function columnWidths(grid: Grid): number[] {
  return grid[0].map((_, column) => {
    const lengths = grid.flatMap((row) => row[column].map((block) => block.sourceText.length));
    const wanted = Math.max(...lengths) * WIDTH_A_CHARACTER + space.xl;
    return Math.min(WIDEST_COLUMN, Math.max(NARROWEST_COLUMN, wanted));
  });
}

/** Fills its pane, and scrolls sideways where its columns need more. */
export function Table({ blocks, renderBlock }: TableProps): ReactElement {
  const styles = useStyles();
  const { textScale } = usePageScope();
  const grid = gridOf(blocks);
  const sizes = columnWidths(grid).map((width) => ({ width: width * textScale, flexGrow: width }));
  const tableWidth = sizes.reduce((sum, { width }) => sum + width, 0);
  const [paneWidth, setPaneWidth] = useState(Infinity);
  return (
    <ScrollView
      horizontal
      // On iOS, a table that fits yet scrolls would keep the page from lifting its editor.
      scrollEnabled={tableWidth > paneWidth}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.table}>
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
  content: { flexGrow: 1, alignItems: "flex-start" },
  table: {
    flexGrow: 1,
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
