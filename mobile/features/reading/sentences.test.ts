import * as fc from "fast-check";
import { splitSentences } from "./sentences";

test.each([
  ["English", ["It rained. ", "Did it? ", "Yes!"]],
  ["abbreviations", ["Dr. Li met J. Smith, e.g. in Fig. 2. ", "Then they left."]],
  ["closing quotes", ["He said “Go.” ", "She went."]],
  ["footnote anchors", ["It was so.[^1] ", "Or not."]],
  ["Chinese", ["下雨了。", "“真的吗？”", "是的。"]],
  ["Arabic", ["هل أمطرت؟ ", "نعم."]],
  ["Thai", ["ฝนตก ", "ฉันอยู่บ้าน"]],
])("sentences are told apart: %s", (_, sentences) => {
  expect(splitSentences(sentences.join(""))).toEqual(sentences);
});

test("the sentences of any text join to that text", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aB1 .?”。\nก", "[^1]", "Dr"), maxLength: 40 });
  fc.assert(
    fc.property(text, (given) => {
      expect(splitSentences(given).join("")).toBe(given);
    }),
    { seed: 1 },
  );
});
