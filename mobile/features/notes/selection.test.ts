import { blocksOf } from "@/test/samples";
import { countSentences, excerptsOf, NOTHING_SELECTED, toggleSentences } from "./selection";

function excerptsFor(sourceText, machineText, sourceIndexes) {
  const translation = machineText && { blocks: { b0: { machineText, editedText: null } } };
  const selection = toggleSentences(NOTHING_SELECTED, "source", "b0", sourceIndexes);
  return excerptsOf({ blocks: blocksOf(sourceText), translation }, selection);
}

test("the other side is filled in with the corresponding sentence", () => {
  expect(excerptsFor("One. Two.", "一。二。", [1]).translationExcerpt).toBe("二。");
});

test("where the sentences do not correspond, the other side is its whole paragraph", () => {
  expect(excerptsFor("One. Two.", "一。二。三。", [1]).translationExcerpt).toBe("一。二。三。");
});

test("an untranslated page gives an empty translation excerpt", () => {
  expect(excerptsFor("One.", null, [0]).translationExcerpt).toBe("");
});

test("a skipped sentence leaves an ellipsis", () => {
  expect(excerptsFor("One. Two. Three.", null, [2, 0]).sourceExcerpt).toBe("One. … Three.");
});

test("footnote anchors stay out of an excerpt", () => {
  expect(excerptsFor("Damages[^1] were due.", null, [0]).sourceExcerpt).toBe("Damages were due.");
});

test("a second tap lets a sentence go", () => {
  const selected = toggleSentences(NOTHING_SELECTED, "source", "b0", [0, 1]);
  expect(countSentences(toggleSentences(selected, "source", "b0", [1]))).toBe(1);
});
