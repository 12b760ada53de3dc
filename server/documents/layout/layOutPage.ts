// The stages in their order. docs/pdf-layout.md gives the rule of each.
import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import { without } from "../../collections";
import { joinContinuations, joinFootnoteParts } from "./continuations";
import { tileDenseGraphics } from "./denseGraphics";
import { spellOutBullets } from "./drawnBullets";
import { attachDropCaps } from "./dropCaps";
import { extractFigures } from "./figures";
import { markFootnotes } from "./footnotes";
import { extractFormulas } from "./formulas";
import { joinFragments } from "./fragments";
import { dropFurniture, findMargins } from "./furniture";
import { grow, holds } from "./geometry";
import { cutAtGutters } from "./gutters";
import { findHeadingSizes, markHeadings } from "./headings";
import { type BodyType, bodyTypeOfPage, findBodyType, type HouseStyle } from "./houseStyle";
import { textOfLines, type Vocabulary, vocabularyOfPage, wordsOf } from "./hyphens";
import { findInlinePictures } from "./inlinePictures";
import type { Line } from "./line";
import { dropLineNumbers } from "./lineNumbers";
import { dropLogos, findLogoPlaces } from "./logos";
import { mirror, mirrorPage, readsRightToLeft } from "./mirror";
import { anchorFootnotes } from "./noteAnchors";
import { extractOpenTables } from "./openTables";
import { dropOverprint } from "./overprint";
import { mendPageBreaks } from "./pageBreaks";
import { toParagraphs } from "./paragraphs";
import { type Passage, toInset, toParagraph } from "./passage";
import type { PrintedPage } from "./printedPage";
import { inReadingOrder } from "./readingOrder";
import { markReferences } from "./references";
import { markCaptions, markCode, markListItems } from "./roles";
import { dropRuby } from "./ruby";
import { extractRuledTables } from "./ruledTables";
import { findSideTitlePlaces, findSideTitles } from "./sideTitles";
import { toStacks } from "./stacks";
import { toBlocks } from "./toBlocks";

/** Lays out a page that stands alone, such as a photo. */
export function layOutPage(page: PrintedPage): Block[] {
  return toBlocks(draftPage(page, studyPages([page]).style));
}

/** Lays out pages that follow each other. The first and the last lack a neighbour's say. */
export function layOutPages(pages: PrintedPage[], style: HouseStyle): Passage[][] {
  return mendPageBreaks(
    pages.map((page) => draftPage(page, style)),
    style,
  );
}

/** Learns a document's style from a sample of its pages, and gathers their text. */
export function studyPages(printed: PrintedPage[]): { style: HouseStyle; prose: string } {
  const sample = printed.map(tileDenseGraphics);
  const pages = sample.map((page) => ({
    ...page,
    lines: findLines(readsRightToLeft(page) ? mirrorPage(page) : page),
  }));
  const lines = pages.flatMap((page) => page.lines.toSorted((a, b) => a.source - b.source));
  const body = findBodyType(lines);
  const margins = findMargins(pages, body.size);
  const style = {
    body,
    margins,
    logoPlaces: findLogoPlaces(sample),
    sideTitlePlaces: findSideTitlePlaces(pages),
    headingSizes: [],
    vocabulary: wordsOf(lines),
  };
  const passages = sample.flatMap((page) => draftPage(page, style));
  const prose = toBlocks(passages)
    .filter(isTranslatable)
    .map((block) => block.sourceText)
    .join("\n");
  return { style: { ...style, headingSizes: findHeadingSizes(passages) }, prose };
}

function draftPage(printed: PrintedPage, style: HouseStyle): Passage[] {
  const page = dropLogos(tileDenseGraphics(printed), style.logoPlaces);
  if (!readsRightToLeft(page)) return draftFromLeft(page, style);
  return draftFromLeft(mirrorPage(page), style).map((passage) => mirror(passage, page));
}

function draftFromLeft(page: PrintedPage, style: HouseStyle): Passage[] {
  const lined = { ...page, lines: findLines(page) };
  const body = bodyTypeOfPage(lined.lines, style);
  const lines = without(
    dropFurniture(lined, body.size, style.margins),
    findSideTitles(lined, style.sideTitlePlaces),
  );
  const vocabulary = vocabularyOfPage(lines, style.vocabulary);

  const passages = markFootnotes(findPassages(lines, page, body, vocabulary), page, body.size);
  const notes = passages.filter(({ kind }) => kind === "footnote");
  let flow = inReadingOrder(without(passages, notes));
  flow = markCaptions(flow, body);
  flow = markCode(flow, body);
  flow = markHeadings(flow, body, style.headingSizes);
  flow = markListItems(flow);
  flow = joinContinuations(flow, vocabulary);
  flow = markReferences(flow);
  return anchorFootnotes([...flow, ...joinFootnoteParts(inReadingOrder(notes), vocabulary)]);
}

function findLines(page: PrintedPage): Line[] {
  const standIns = findInlinePictures(page).map(({ standIn }) => [standIn]);
  const words = dropLineNumbers(dropRuby(dropOverprint([...spellOutBullets(page), ...standIns])));
  return attachDropCaps(joinFragments(cutAtGutters(words)));
}

/** Each stage takes its own lines out of the page, and what is left is paragraphs. */
function findPassages(
  lines: Line[],
  page: PrintedPage,
  body: BodyType,
  vocabulary: Vocabulary,
): Passage[] {
  const ruled = extractRuledTables(lines, page, vocabulary);
  const inline = findInlinePictures(page);
  const graphics = without(
    page.graphics,
    inline.flatMap(({ members }) => members),
  ).filter((graphic) => !ruled.insets.some((table) => holds(grow(table, body.size), graphic)));
  const figures = extractFigures(ruled.rest, { ...page, graphics }, body.size);
  const formulas = extractFormulas(figures.rest, body.size);
  const open = extractOpenTables(formulas.rest, vocabulary);
  const paragraphs = toParagraphs(toStacks(open.rest)).map((paragraph) =>
    toParagraph(paragraph, textOfLines(paragraph, vocabulary)),
  );
  return [
    ...paragraphs,
    ...inline.map((picture) => toInset(picture, "formula", [])),
    ...[ruled, figures, formulas, open].flatMap(({ insets }) => insets),
  ];
}
