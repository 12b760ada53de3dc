import { expect, test } from "vitest";
import { exported, text, valueIn } from "./test/exported";

const PAIR = text("The river.", "O rio.");

test("source and translation have a named style each", async () => {
  const { all, style } = await exported([PAIR]);
  const names = all("w:p").map((each) => valueIn(style(valueIn(each, "w:pStyle")), "w:name"));
  expect(names).toEqual(["Source Text", "Translation"]);
});

test("each side has its language tag, also in a heading", async () => {
  const { all, style } = await exported([{ ...PAIR, kind: "heading" }]);
  const tags = all("w:r").map((run) => valueIn(style(valueIn(run, "w:rStyle")), "w:lang"));
  expect(tags).toEqual(["en-US", "pt-BR"]);
});

test.each([
  ["zh-Hans", "w:eastAsia", "DengXian", "w:eastAsia", "zh-CN"],
  ["ja", "w:eastAsia", "Yu Gothic", "w:eastAsia", "ja-JP"],
  ["ar", "w:cs", "Arial", "w:bidi", "ar-SA"],
  ["th", "w:cs", "Tahoma", "w:bidi", "th-TH"],
] as const)(
  "%s is set in the slots of its script",
  async (targetLang, fontSlot, font, tagSlot, tag) => {
    const translation = (await exported([PAIR], { targetLang })).style("Translation");
    expect(valueIn(translation, "w:rFonts", fontSlot)).toBe(font);
    expect(valueIn(translation, "w:lang", tagSlot)).toBe(tag);
  },
);

test("a block in other languages than the document's has its own tags", async () => {
  const { all } = await exported([{ ...PAIR, lang: "fr", translatedLang: "de" }]);
  expect(all("w:r").map((run) => valueIn(run, "w:lang"))).toEqual(["fr-FR", "de-DE"]);
});
