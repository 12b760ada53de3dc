import { toSubscript, toSuperscript } from "../layout/superscripts";
import { shownChildren } from "./shownChildren";
import { child, children, textAt, type XmlElement } from "./xml";

const WHOLE_NUMBER = /^[+−-]?\d*$/;

/** An equation of Word's editor as one line of text, such as "x=(−b±√(b²−4ac))/(2a)". */
export function equationText(element: XmlElement | undefined): string {
  if (!element) return "";
  const part = (name: string): string => equationText(child(element, name));
  const parts = (name: string): string[] => children(element, name).map(equationText);
  const setting = (name: string): string | undefined => textAt(element, `${element.name}Pr`, name);

  switch (element.name) {
    case "t":
      return element.text;
    case "f":
      return (
        grouped(part("num")) + (setting("type") === "noBar" ? "¦" : "/") + grouped(part("den"))
      );
    case "sSub":
    case "sSup":
    case "sSubSup":
      return part("e") + below(part("sub")) + above(part("sup"));
    case "sPre":
      return below(part("sub")) + above(part("sup")) + part("e");
    case "limLow":
      return part("e") + below(part("lim"));
    case "limUpp":
      return part("e") + above(part("lim"));
    case "rad":
      return `${above(part("deg"))}√${grouped(part("e"))}`;
    case "nary":
      return `${setting("chr") ?? "∫"}${below(part("sub"))}${above(part("sup"))} ${part("e")}`;
    case "func":
      return `${part("fName")} ${part("e")}`;
    case "acc":
      return grouped(part("e")) + (setting("chr") ?? "\u0302");
    case "bar":
      return grouped(part("e")) + (setting("pos") === "top" ? "\u0305" : "\u0332");
    case "d": {
      const inside = parts("e").join(setting("sepChr") ?? "|");
      return (setting("begChr") ?? "(") + inside + (setting("endChr") ?? ")");
    }
    case "m":
      return parts("mr").join("; ");
    case "mr":
      return parts("e").join(", ");
    case "eqArr":
      return parts("e").join("; ").replaceAll("&", "");
    default:
      return shownChildren(element).map(equationText).join("");
  }
}

/** Brackets all but a number, a single symbol and what has brackets already. */
function grouped(text: string): string {
  return /^([\d.]+|.\p{M}*|\([^()]*\))$/u.test(text) ? text : `(${text})`;
}

function above(text: string): string {
  return WHOLE_NUMBER.test(text) ? toSuperscript(text) : `^${grouped(text)}`;
}

function below(text: string): string {
  return WHOLE_NUMBER.test(text) ? toSubscript(text) : `_${grouped(text)}`;
}
