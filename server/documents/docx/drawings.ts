import { readChart } from "./charts";
import { BULLET } from "./numbering";
import { readPicture } from "./pictures";
import { shownDescendants } from "./shownChildren";
import type { Draft, Story } from "./story";
import { descendants, type XmlElement } from "./xml";

const CONTENT = ["txbxContent", "textpath", "blipFill", "imagedata", "chart", "relIds"];

/** The text boxes, WordArt, pictures, charts and SmartArt of a drawing. */
export function readDrawing(drawing: XmlElement, story: Story): Draft[] {
  return shownDescendants(drawing, ...CONTENT).flatMap((element): Draft[] => {
    const { id, dm: diagramId, string: wordArt } = element.attributes;
    switch (element.name) {
      case "txbxContent":
        return story.read(element.children);
      case "textpath":
        return wordArt ? [{ kind: "paragraph", sourceText: wordArt }] : [];
      case "chart":
        return readChart(story.links.get(id)?.xml, story.tableCount++);
      case "relIds":
        return readDiagram(story.links.get(diagramId)?.xml);
      default:
        return readPicture(element, drawing, story);
    }
  });
}

/** SmartArt is typed as a list, and is read as one. */
function readDiagram(diagram: XmlElement | undefined): Draft[] {
  return descendants(diagram, "p")
    .map((paragraph) => descendants(paragraph, "t").reduce((text, run) => text + run.text, ""))
    .filter((text) => text.trim() !== "")
    .map((sourceText) => ({
      kind: "paragraph",
      role: "listItem",
      marker: BULLET,
      level: 1,
      sourceText,
    }));
}
