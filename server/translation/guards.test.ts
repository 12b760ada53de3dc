import { expect, test } from "vitest";
import { SAMPLE_SENTENCES } from "./checkModels";
import { findFault } from "./guards";

const SOURCE = "The committee met on Monday, and it agreed to repair the old bridge before winter.";
const GOOD =
  "O comitê reuniu-se na segunda-feira e decidiu reparar a velha ponte antes do inverno.";
const faultOf = (source, reply, targetLang = "pt", sourceLang = "en") =>
  findFault(source, reply, { sourceLang, targetLang });

test.each(Object.keys(SAMPLE_SENTENCES))("a right translation from %s passes", (sourceLang) => {
  const { [sourceLang]: source, ...others } = SAMPLE_SENTENCES;
  const faults = Object.entries(others).map(([code, text]) =>
    faultOf(source, text, code, sourceLang),
  );
  expect(faults.filter(Boolean)).toEqual([]);
});

test.each([
  ["nothing", "", "empty"],
  ["punctuation alone", "...", "empty"],
  ["the first two words", "O comitê.", "cut off"],
  ["half a sentence with no full stop", "O comitê reuniu-se na segunda e", "cut off"],
  ["one word over and over", "O comitê reuniu-se na ponte ponte ponte ponte.", "looping"],
  ["the translation twice", `${GOOD} ${GOOD}`, "looping"],
  ["the source", SOURCE, "echoed"],
  ["the source and then its translation", `${SOURCE} ${GOOD}`, "echoed"],
  ["another script", "委员会周一开会，同意在冬天之前修好那座旧桥。", "in the wrong language"],
  [
    "an answer in English",
    "I am sorry, but that is not something that I would be able to help you with.",
    "in the wrong language",
  ],
])("a reply of %s is caught", (_name, reply, fault) => {
  expect(faultOf(SOURCE, reply)).toBe(fault);
});

test("Simplified Chinese does not pass for Traditional", () => {
  const { en, "zh-Hans": simplified } = SAMPLE_SENTENCES;
  expect(faultOf(en, simplified, "zh-Hant")).toBe("in the wrong language");
});

test("a name may come back as it is", () => {
  expect(faultOf("Bank of New South Wales", "Bank of New South Wales", "zh-Hans")).toBeNull();
});

test("Chinese may be mostly Latin names", () => {
  const [source, reply] = ["Anna Lindqvist and Marco Bellini", "Anna Lindqvist 和 Marco Bellini"];
  expect(faultOf(source, reply, "zh-Hans")).toBeNull();
});

test("a source that repeats itself may be repeated", () => {
  expect(faultOf("Never, never, never, never!", "Nunca, nunca, nunca, nunca!")).toBeNull();
});

test("a sentence may be the same in both forms of Chinese", () => {
  expect(faultOf("我今天早上去了北京。", "我今天早上去了北京。", "zh-Hant", "zh-Hans")).toBeNull();
});
