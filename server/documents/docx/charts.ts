import type { Draft } from "./story";
import { LAST_COLUMN } from "./tables";
import { child, descendants, type XmlElement } from "./xml";

/** A spreadsheet stores 4.4 as 4.4000000000000004. */
const SIGNIFICANT_DIGITS = 12;

/** A file holds no picture of a chart, so it is read as its title and a table of its data. */
export function readChart(root: XmlElement | undefined, table: number): Draft[] {
  const title = descendants(child(root, "chart", "title"), "t").map((run) => run.text);
  const series = descendants(root, "ser").slice(0, LAST_COLUMN);
  const categories = columnOf(undefined, child(series[0], "cat") ?? child(series[0], "xVal"));
  const values = series.map((each) =>
    columnOf(child(each, "tx"), child(each, "val") ?? child(each, "yVal")),
  );

  const caption: Draft = { kind: "paragraph", role: "caption", sourceText: title.join("") };
  const cells = [categories, ...values]
    .flatMap((entries, column) => entries.map((entry) => ({ ...entry, column })))
    .sort((a, b) => a.row - b.row)
    .map(({ row, column, text }): Draft => {
      const cell = { table, row, column };
      return { kind: "paragraph", role: "tableCell", sourceText: text, cell };
    });
  return [caption, ...cells].filter((draft) => draft.sourceText.trim() !== "");
}

function columnOf(
  name: XmlElement | undefined,
  data: XmlElement | undefined,
): { row: number; text: string }[] {
  const points = descendants(data, "pt").map((point) => ({
    row: (Number(point.attributes.idx) || 0) + 1,
    text: valueIn(point),
  }));
  return [{ row: 0, text: valueIn(name) }, ...points];
}

function valueIn(element: XmlElement | undefined): string {
  const text = descendants(element, "v")[0]?.text ?? "";
  const isLongFraction = /^-?\d+\.\d{9,}(E-?\d+)?$/.test(text);
  return isLongFraction ? String(Number(Number(text).toPrecision(SIGNIFICANT_DIGITS))) : text;
}
