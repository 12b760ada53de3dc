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

export function PageRow({ row, ...page }: PageRowProps): ReactElement {
  const [first] = row.blocks;
  if (!first.cell) return <ArrangedBlock block={first} {...page} />;

  // The rows of two tables would not stay level, so each cell of the one holds both languages.
  const arrangement = page.arrangement === "columns" ? "stacked" : page.arrangement;
  return (
    <Table
      blocks={row.blocks}
      translation={page.translation}
      renderBlock={(block) => (
        <ArrangedBlock key={block.id} block={block} {...page} arrangement={arrangement} />
      )}
    />
  );
}

function ArrangedBlock(props: Omit<PageRowProps, "row"> & { block: Block }): ReactElement {
  const { block, arrangement, isTranslationAwaited, selection } = props;
  const styles = useStyles();
  const translation = props.translation?.blocks[block.id];
  const panes: Record<Side, ReactElement> = {
    source: <BlockView block={block} pane="source" selected={selection?.source[block.id]} />,
    translation: (
      <BlockView
        block={block}
        pane="translation"
        translation={translation}
        isAwaited={isTranslationAwaited}
        selected={selection?.[translation ? "translation" : "source"][block.id]}
      />
    ),
  };

  if (arrangement === "columns") {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>{panes.source}</View>
        <View style={styles.column}>{panes.translation}</View>
      </View>
    );
  }
  if (arrangement === "stacked") {
    const hasTwoTexts = translation || (isTranslationAwaited && isTranslatable(block));
    return (
      <View>
        {panes.source}
        {hasTwoTexts && (
          <View style={[styles.stacked, block.cell && styles.inCell]}>{panes.translation}</View>
        )}
      </View>
    );
  }
  return panes[arrangement];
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
  inCell: { paddingLeft: space.xs },
}));
