import { voiceFor } from "./voices";

const tagFor = (language, ...tags) =>
  voiceFor(
    language,
    tags.map((tag) => ({ identifier: tag, language: tag })),
  )?.language;

test("the language's usual region comes first", () => {
  expect(tagFor("zh-Hant", "zh-HK", "zh-CN", "zh-TW")).toBe("zh-TW");
});

test("a voice of another region will do", () => {
  expect(tagFor("pt", "en-US", "pt_PT")).toBe("pt_PT");
});

test("Android's old code for Indonesian is understood", () => {
  expect(tagFor("id", "en-IN", "in-ID")).toBe("in-ID");
});
