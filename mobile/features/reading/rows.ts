import type { Block } from "@twinleaf/core/blocks";

/** What stands level with its translation: one block, or a whole table. */
export interface Row {
  /** That of its first block. */
  id: string;
  blocks: Block[];
}

/** A table's rows of cells. A cell holds any number of blocks. */
export type Grid = Block[][][];

export function groupIntoRows(blocks: Block[]): Row[] {
  const rows: Row[] = [];
  for (const block of blocks) {
    const row = rows.at(-1);
    const isSameTable = block.cell && row?.blocks[0].cell?.table === block.cell.table;
    if (row && isSameTable) row.blocks.push(block);
    else rows.push({ id: block.id, blocks: [block] });
  }
  return rows;
}

/** Merged cells leave gaps in the numbering, so a row or column that no block uses is left out. */
export function gridOf(blocks: Block[]): Grid {
  const used = new Set(blocks.map((block) => block.cell?.column ?? 0));
  const columns = [...used].sort((a, b) => a - b);
  const rows = new Map<number, Block[][]>();
  for (const block of blocks) {
    if (!block.cell) continue;
    const cells = rows.get(block.cell.row) ?? columns.map((): Block[] => []);
    cells[columns.indexOf(block.cell.column)].push(block);
    rows.set(block.cell.row, cells);
  }
  return [...rows.values()];
}
