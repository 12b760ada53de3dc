import { Refusal } from "@twinleaf/core/errors";
import type { Archive } from "./archive";
import { readParagraph } from "./paragraphs";
import { shownChildren } from "./shownChildren";
import type { Definitions, Draft, Story } from "./story";
import { readTable } from "./tables";
import type { XmlElement } from "./xml";

const LINKS_WITH_TEXT = ["chart", "diagramData"];
const EMPTY_PARAGRAPH: XmlElement = { name: "p", attributes: {}, children: [], text: "" };

export async function openStory(
  archive: Archive,
  partName: string | undefined,
  definitions: Definitions,
): Promise<Story> {
  const story: Story = {
    ...definitions,
    links: new Map(),
    read: (elements) => [
      ...elements.flatMap((each) => readElement(each, story)),
      ...readRunIn(story),
    ],
    openFields: [],
    runIn: [],
    isPageBreakDue: false,
    tableCount: 0,
  };
  for (const link of partName ? await archive.relationshipsOf(partName) : []) {
    const hasText = LINKS_WITH_TEXT.includes(link.type);
    const xml = hasText ? await archive.readXml(link.partName) : undefined;
    story.links.set(link.id, { partName: link.partName, xml });
  }
  return story;
}

export function readElement(element: XmlElement, story: Story): Draft[] {
  if (element.name === "p") return readParagraph(element, story);
  if (element.name === "tbl") return [...readRunIn(story), ...readTable(element, story)];
  if (element.name === "altChunk") {
    // Web pages export these. Word converts the other format when it opens the file.
    const advice = "Open it in Word and save it as a .docx again.";
    throw new Refusal("unsupported_type", `The file holds text in another format. ${advice}`);
  }
  return shownChildren(element).flatMap((each) => readElement(each, story));
}

/** Reads text that was to run into a next paragraph, where none follows. */
export function readRunIn(story: Story): Draft[] {
  return story.runIn.length > 0 ? readParagraph(EMPTY_PARAGRAPH, story) : [];
}
