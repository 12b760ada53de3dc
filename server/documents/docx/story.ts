import type { Block } from "@twinleaf/core/blocks";
import type { Numbering } from "./numbering";
import type { Picture } from "./pictures";
import type { Styles } from "./styles";
import type { XmlElement } from "./xml";

/** The type that all of a paragraph's words have in common. */
export interface Look {
  isBold: boolean;
  halfPoints: number;
}

/** A block that has no page yet. */
export interface Draft extends Omit<Block, "id" | "order"> {
  /** The notes that are anchored in its text. */
  notes?: Draft[];
  startsPage?: boolean;
  look?: Look;
  /** The heading level that its style or outline level claims. */
  styleLevel?: number;
}

/** What all the stories of one document share. */
export interface Definitions {
  styles: Styles;
  numbering: Numbering;
  /** By `picture.ref`. Reading a story adds its pictures. */
  pictures: Map<string, Picture>;
  /** The note that a reference points at, then any pictures in it. */
  readNote(reference: XmlElement, ownMark?: string): Draft[];
}

/** A part that a story refers to. Charts and diagrams come with their XML. */
export interface LinkedPart {
  partName: string;
  xml?: XmlElement;
}

/** One flow of text, as Word calls it: the body, the footnotes or the endnotes. */
export interface Story extends Definitions {
  /** By relationship id. */
  links: Map<string | undefined, LinkedPart>;
  /** Reads paragraphs and tables, also those within a cell or a text box. */
  read(elements: XmlElement[]): Draft[];
  /** The fields that have begun and not ended. They nest, and can span paragraphs. */
  openFields: ("instruction" | "result")[];
  /** The content of paragraphs whose end does not count, which runs into the next one. */
  runIn: XmlElement[];
  isPageBreakDue: boolean;
  tableCount: number;
}
