import { Refusal } from "@twinleaf/core/errors";
import type { Archive, Relationship } from "./archive";
import { type NoteSeries, readNoteSeries } from "./notes";
import { readNumbering } from "./numbering";
import { createLengthCheck } from "./pagination";
import { openStory, readElement, readRunIn } from "./readStory";
import type { Definitions, Draft, Story } from "./story";
import { readStyles } from "./styles";
import { child, descendants, textAt, type XmlElement } from "./xml";

const DEFAULT_NOTE_FORMATS = { footnote: "decimal", endnote: "lowerRoman" };
const SECTIONS_ON_SAME_PAGE = ["continuous", "nextColumn"];

/** The body of a Word file in reading order. Its pictures are added to `pictures`. */
export async function readDrafts(
  archive: Archive,
  pictures: Definitions["pictures"],
): Promise<Draft[]> {
  const bodyPart = partOfType(await archive.relationshipsOf("/"), "officeDocument");
  if (!bodyPart) throw notWord();
  const parts = await archive.relationshipsOf(bodyPart);
  const readPart = (type: string): Promise<XmlElement | undefined> =>
    archive.readXml(partOfType(parts, type));

  const styles = readStyles(await readPart("styles"));
  const notes = new Map<string, NoteSeries>();
  const definitions: Definitions = {
    styles,
    pictures,
    numbering: readNumbering(await readPart("numbering"), styles),
    readNote: ({ name, attributes }, mark) => notes.get(name)?.read(attributes.id, mark) ?? [],
  };

  const settings = await readPart("settings");
  for (const [kind, defaultFormat] of Object.entries(DEFAULT_NOTE_FORMATS)) {
    const story = await openStory(archive, partOfType(parts, `${kind}s`), definitions);
    const numbering = child(settings, `${kind}Pr`);
    const format = textAt(numbering, "numFmt") ?? defaultFormat;
    const series = readNoteSeries(await readPart(`${kind}s`), story, numbering, format);
    notes.set(`${kind}Reference`, series);
  }

  const body = await openStory(archive, bodyPart, definitions);
  return readBody(archive, bodyPart, body, [...notes.values()]);
}

async function readBody(
  archive: Archive,
  partName: string,
  story: Story,
  notes: NoteSeries[],
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  const checkLength = createLengthCheck();
  let sectionStart = 0;

  const root = await archive.readXml(partName, (element) => {
    const more = readElement(element, story);
    checkLength(more);
    for (const draft of more) drafts.push(draft);

    // A section says how it starts only at its end.
    const section = element.name === "sectPr" ? element : descendants(element, "sectPr")[0];
    if (!section) return;
    const startsPage = !SECTIONS_ON_SAME_PAGE.includes(textAt(section, "type") ?? "nextPage");
    if (startsPage && drafts[sectionStart]) drafts[sectionStart].startsPage = true;
    sectionStart = drafts.length;
    for (const series of notes) series.endSection();
  });

  if (!root) throw new Error("The body is missing.");
  if (root.name !== "document") throw notWord();
  return [...drafts, ...readRunIn(story)];
}

function partOfType(relationships: Relationship[], type: string): string | undefined {
  return relationships.find((relationship) => relationship.type === type)?.partName;
}

function notWord(): Refusal {
  return new Refusal("unsupported_type", "The file is not a Word document.");
}
