import { expect, test } from "vitest";
import { paragraphs } from "../test/client";
import { SAMPLE_SENTENCES } from "../translation/checkModels";
import { withBlockLanguages } from "./blockLanguages";

test("each paragraph of a mixed page gets its own language", () => {
  const blocks = withBlockLanguages(paragraphs(SAMPLE_SENTENCES.en, SAMPLE_SENTENCES["zh-Hans"]));
  expect(blocks.map(({ lang }) => lang)).toEqual(["en", "zh-Hans"]);
});

test("a short block gets none", () => {
  expect(withBlockLanguages(paragraphs("The end"))[0]).not.toHaveProperty("lang");
});

test("a Japanese heading with no kana is not taken for Chinese", () => {
  expect(
    withBlockLanguages(paragraphs("情報通信設備整備計画策定業務報告書"))[0],
  ).not.toHaveProperty("lang");
});

test("code gets none, whatever its comments say", () => {
  const [block] = paragraphs(`// ${SAMPLE_SENTENCES.en}`);
  expect(withBlockLanguages([{ ...block, role: "code" }])[0]).not.toHaveProperty("lang");
});
