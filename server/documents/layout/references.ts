import { shareOf, splitWhere } from "../../collections";
import { isInset, type Passage } from "./passage";

const TITLES = [
  "references?|bibliography|works cited|literature cited|reference list",
  "literatur(verzeichnis)?|quellen(verzeichnis)?|références( bibliographiques)?|bibliographie",
  "refer[eê]ncias( bibliográficas)?|bibliograf[ií]a|daftar pustaka|referensi",
  "(список )?(использованн\\S+ )?(литератур[аы]|источников)|библиография",
  "[参參]考文[献獻]|引用文献|참고 ?문헌|(قائمة )?المراجع|المصادر|บรรณานุกรม|เอกสารอ้างอิง",
].join("|");
const TITLE = new RegExp(`^([\\dIVX]+\\.?\\s*)?(${TITLES})[:：]?$`, "iu");

const YEAR = /\b(1[6-9]|20)\d\d[a-z]?\b/;
const AUTHOR_WITH_INITIAL =
  /^(\p{Lu}[\p{L}'’-]+,? \p{Lu}{1,2}[.,]|(\p{Lu}\.[ -]?)+\p{Lu}\p{Ll}+(,| and| et))/u;
const IMPRINT =
  /\. (19|20)\d\d[a-z]?\. |\((19|20)\d\d[a-z]?\)[.:]|\d\(\d+\)[:,]|\bpp\. ?\d|\bdoi\b|arXiv/;
const MAX_ENTRY_LENGTH = 900;
const MIN_UNTITLED_ENTRIES = 4;

/** A reference list follows its title or, on its later pages, shows in the form of its entries. */
export function markReferences(passages: Passage[]): Passage[] {
  const sections = splitWhere(
    passages,
    (_, passage) => passage.kind === "heading" || TITLE.test(passage.text),
  );
  return sections.flatMap((section) => {
    const isTitled = TITLE.test(section[0].text);
    const entries = findEntries(section.slice(isTitled ? 1 : 0).filter(mayBeEntry), isTitled);
    return section.map((passage): Passage =>
      entries.includes(passage) ? { ...passage, role: "reference", level: undefined } : passage,
    );
  });
}

function findEntries(candidates: Passage[], isTitled: boolean): Passage[] {
  const isEntry = isTitled ? isDated : isCitation;
  const first = isTitled ? 0 : candidates.findIndex(isEntry);
  const entries = candidates.slice(first, candidates.findLastIndex(isEntry) + 1);
  if (isTitled) return shareOf(entries, isEntry) >= 0.5 ? entries : [];
  return entries.length >= MIN_UNTITLED_ENTRIES && shareOf(entries, isEntry) >= 0.75 ? entries : [];
}

function mayBeEntry(passage: Passage): boolean {
  return (
    passage.kind === "paragraph" &&
    !isInset(passage) &&
    passage.role !== "caption" &&
    passage.role !== "code"
  );
}

function isDated({ text, marker }: Passage): boolean {
  if (text.length > MAX_ENTRY_LENGTH) return false;
  return YEAR.test(text) || marker !== undefined || text.includes("://");
}

/** Prose cites years and authors too, but is not numbered, hung, or opened by a name and initial. */
function isCitation({ text, marker, lines }: Passage): boolean {
  if (text.length > MAX_ENTRY_LENGTH || !YEAR.test(text)) return false;
  const isHung = lines.length === 1 || lines[1].left > lines[0].left + lines[0].size / 2;
  return AUTHOR_WITH_INITIAL.test(text) || ((isHung || marker !== undefined) && IMPRINT.test(text));
}
