import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { findDocument } from "@/database/documents";
import {
  holdText,
  killAndReopen,
  meanwhile,
  openReader,
  openTranslatedPage,
  pass,
  slide,
  tap,
  tapLabel,
  tapText,
  type,
} from "@/test/app";
import { addTerm, inChinese } from "@/test/samples";

const PHONE = Dimensions.get("window");
beforeEach(() => Dimensions.set({ window: PHONE }));

/** The element that sets the type of the paragraph that a sentence is in. */
function paragraphOf(sentence) {
  let element = screen.getByText(sentence).parent;
  while (element.type !== "Text") element = element.parent;
  return element;
}

async function chooseFromMenu(label) {
  await tap("More");
  await tapText(label);
}

describe("layouts", () => {
  test("a phone shows the translation alone", async () => {
    await openTranslatedPage();
    expect(screen.getAllByText(/Nobody came/)).toHaveLength(1);
  });

  test("a tablet on its side shows source and translation together", async () => {
    Dimensions.set({ window: { ...PHONE, width: 1180, height: 820 } });
    await openTranslatedPage();
    expect(screen.getAllByText(/Nobody came/)).toHaveLength(2);
  });

  test("each block runs in its own direction", async () => {
    await openReader([["Good morning", "صباح الخير"]]);
    expect(paragraphOf("Good morning")).toHaveStyle({ writingDirection: "ltr" });
    expect(paragraphOf("صباح الخير")).toHaveStyle({ writingDirection: "rtl" });
  });

  test("the text can be made smaller", async () => {
    await openReader();
    await chooseFromMenu("Text size");
    await tap("Smaller text");
    await tap("Done");
    expect(paragraphOf("Nobody came.")).toHaveStyle({ fontSize: 18 * 0.9 });
  });

  test("offline, a page image that has not been seen asks for a connection", async () => {
    const { phone } = await openReader();
    await meanwhile(() => phone.link.setUp(false));
    await chooseFromMenu("Show page image");
    expect(screen.getByText("Connect to load this image")).toBeOnTheScreen();
  });
});

describe("the reading place", () => {
  test("the page survives a killed app", async () => {
    const { phone } = await openReader();
    await slide("Page", "slidingComplete", 2);
    await killAndReopen(phone);
    await tapText("Report");
    expect(screen.getByText("The third page.")).toBeOnTheScreen();
  });

  test("the paragraph that is scrolled to is saved at once", async () => {
    const { phone, documentId } = await openReader();
    const paragraph = screen.getByText("Nobody came.");
    fireEvent(paragraph, "layout", { nativeEvent: { layout: { y: 400 } } });
    const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 600 } };
    fireEvent.scroll(paragraph, { nativeEvent: { contentOffset: { y: 410 }, ...sizes } });
    await pass();
    expect(await findDocument(phone.database, documentId)).toMatchObject({ lastBlockId: "b1" });
  });

  test("the shelf shows how far the reader has come", async () => {
    await openReader();
    await tap("Next page");
    await tap("Back");
    expect(screen.getByText("4 pages · 50% · just now")).toBeOnTheScreen();
  });

  test("the slider shows the page number while it is dragged", async () => {
    await openReader();
    await slide("Page", "slidingStart", 0);
    await slide("Page", "valueChange", 3);
    expect(screen.getByText("4 / 4")).toBeOnTheScreen();
  });

  test("a typed page number is gone to", async () => {
    await openReader();
    await tap("Page 1 of 4");
    await type("Page", "4");
    await tap("Go");
    expect(screen.getByText("The fourth page.")).toBeOnTheScreen();
  });

  test("a match from Find opens its page", async () => {
    await openReader();
    await chooseFromMenu("Find in document");
    await type("Word or phrase", "THIRD");
    await tapText("Page 3");
    expect(screen.getByText("3 / 4")).toBeOnTheScreen();
  });

  test("a heading in the contents opens its page", async () => {
    await openReader([["Opening words."], [{ kind: "heading", sourceText: "Methods" }]]);
    await chooseFromMenu("Contents");
    await tapText("Methods");
    expect(screen.getByText("2 / 2")).toBeOnTheScreen();
  });
});

test("a tap on a marker shows its footnote in both languages", async () => {
  const footnote = { kind: "footnote", marker: "1", sourceText: "See the ruling." };
  await openTranslatedPage([["Damages[^1] were awarded.", footnote]]);
  await tapLabel("Footnote 1");
  expect(screen.getAllByText(/See the ruling/)).toHaveLength(2);
});

test("glossary hits are underlined in both panes", async () => {
  const { phone } = await openReader();
  await meanwhile(() => addTerm(phone, "bank", "河岸"));
  await pass(1000);
  await tapLabel("Side-by-side");
  expect(screen.getByText("bank")).toHaveStyle({ textDecorationLine: "underline" });
  expect(screen.getByText("河岸")).toHaveStyle({ textDecorationLine: "underline" });
});

test("a term added from the Reader makes the page offer a new translation", async () => {
  await openTranslatedPage();
  await holdText("The water was high.");
  await tap("Add term");
  await type("Source term", "water");
  await type("Target term", "水位");
  await tap("Save");
  expect(screen.getByText("Your glossary has new terms for this page.")).toBeOnTheScreen();
});

test("a term's words can be tapped out of the selected sentence", async () => {
  await openReader([["The high water mark."]]);
  await holdText("The high water mark.");
  await tap("Add term");
  await tapText("water");
  await tapText("high");
  expect(screen.getByLabelText("Source term")).toHaveDisplayValue("high water");
});

test("the editor opens with the caret after the sentence that was tapped", async () => {
  await openTranslatedPage();
  const sentence = inChinese("She walked to the bank.");
  await tapText(sentence);
  expect(screen.getByLabelText("Edit translation").props.selection.start).toBe(sentence.length);
});
