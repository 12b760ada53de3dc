import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { PageTranslation } from "@/database/translations";
import type { Selection } from "@/features/notes/selection";
import type { Row } from "@/features/reading/rows";
import type { Side } from "@/stores/settingsStore";
import { space, themedStyles } from "@/theme";
import { BlockView } from "./BlockView";
import { Table } from "./Table";

export type Arrangement = Side | "columns" | "stacked";

export const COLUMN_GAP = space.xxl;

interface PageRowProps {
  row: Row;
  arrangement: Arrangement;
  translation: PageTranslation | null;
  isTranslationAwaited: boolean;
  selection: Selection | null;
}

export function PageRow(props: PageRowProps): ReactElement {
  const { row, arrangement, translation, isTranslationAwaited } = props;
  const styles = useStyles();

  if (arrangement === "columns") {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          <Pane pane="source" {...props} />
        </View>
        <View style={styles.column}>
          <Pane pane="translation" {...props} />
        </View>
      </View>
    );
  }

  if (arrangement === "stacked") {
    const differs = (translation || isTranslationAwaited) && row.blocks.some(isTranslatable);
    return (
      <>
        <Pane pane="source" {...props} />
        {differs && (
          <View style={styles.stacked}>
            <Pane pane="translation" {...props} />
          </View>
        )}
      </>
    );
  }

  return <Pane pane={arrangement} {...props} />;
}

function Pane({ pane, row, selection, ...page }: PageRowProps & { pane: Side }): ReactElement {
  function renderBlock(block: Block): ReactElement {
    const translation = pane === "translation" ? page.translation?.blocks[block.id] : undefined;
    return (
      <BlockView
        key={block.id}
        block={block}
        pane={pane}
        translation={translation}
        isAwaited={pane === "translation" && page.isTranslationAwaited}
        selected={selection?.[translation ? "translation" : "source"][block.id]}
      />
    );
  }

  const [first] = row.blocks;
  return first.cell ? <Table blocks={row.blocks} renderBlock={renderBlock} /> : renderBlock(first);
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: "row", gap: COLUMN_GAP },
  column: { flex: 1 },
  stacked: {
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: colors.track,
  },
}));
