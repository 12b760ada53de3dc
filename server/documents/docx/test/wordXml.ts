// Snippets of Word's XML. Where content does not start with "<", it is text.

export function r(content: string, properties = ""): string {
  const inner = content.startsWith("<") ? content : `<w:t xml:space="preserve">${content}</w:t>`;
  return `<w:r><w:rPr>${properties}</w:rPr>${inner}</w:r>`;
}

export function p(content: string, properties = ""): string {
  const runs = content.startsWith("<") ? content : r(content);
  return `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`;
}

export function set(property: string, value: string | number): string {
  return `<w:${property} w:val="${value}"/>`;
}

export function style(id: string, name: string, definition = ""): string {
  return `<w:style w:type="paragraph" w:styleId="${id}">${set("name", name)}${definition}</w:style>`;
}

export function cell(content: string, properties = ""): string {
  const inner = content.startsWith("<") ? content : p(content);
  return `<w:tc><w:tcPr>${properties}</w:tcPr>${inner}</w:tc>`;
}

export function row(...contents: string[]): string {
  return `<w:tr>${contents.map((content) => cell(content)).join("")}</w:tr>`;
}

export function table(...rows: string[]): string {
  return `<w:tbl>${rows.join("")}</w:tbl>`;
}

/** A picture of 200 by 100 points that shows the file's `image` part. */
export function picture(crop = ""): string {
  const fill = `<pic:blipFill><a:blip r:embed="image"/>${crop}</pic:blipFill>`;
  const extent = `<wp:extent cx="2540000" cy="1270000"/>`;
  return r(`<w:drawing><wp:inline>${extent}<pic:pic>${fill}</pic:pic></wp:inline></w:drawing>`);
}

export const PAGE_BREAK = r(`<w:br w:type="page"/>`);

export const PROSE = "The river rose in the night and left the lower fields under water. "
  .repeat(7)
  .trim();
