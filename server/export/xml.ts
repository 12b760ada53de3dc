/** Markup, as opposed to text. Only the `xml` template makes it. */
export interface Xml {
  readonly markup: string;
}

type Value = Xml | Xml[] | string | number | false | undefined;

/** XML cannot hold these, even escaped. */
const UNWRITABLE = /[^\P{Cc}\t\n]|[\p{Cs}\ufffe\uffff]/gu;
const INDENTATION = /\n *(?=<|$)/g;

/** A template in which every string is escaped, so that users' text can only ever be text. */
export function xml(template: TemplateStringsArray, ...values: Value[]): Xml {
  let markup = "";
  for (const [index, tags] of template.entries()) {
    markup += tags.replace(INDENTATION, "") + write(values[index]);
  }
  return { markup };
}

function write(value: Value): string {
  if (value === false || value === undefined) return "";
  if (Array.isArray(value)) return value.map(write).join("");
  if (typeof value === "object") return value.markup;
  return String(value)
    .replace(UNWRITABLE, "")
    .replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}
