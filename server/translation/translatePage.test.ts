import { Refusal } from "@twinleaf/core/errors";
import { describe, expect, test } from "vitest";
import { SAMPLE_SENTENCES } from "./checkModels";
import { pageOf, scriptedEngine, translateText, translateTexts } from "./test/pages";
import { hasTextToTranslate } from "./translatePage";

const { en: PROSE, ru: RUSSIAN, "zh-Hans": CHINESE } = SAMPLE_SENTENCES;
const MORE_PROSE = "The committee agreed to repair the bridge.";
const FAILED = { code: "engine_failed" };

describe("comes back as it is, unsent:", () => {
  test.each(["• • •", "1,500", "x = 2", "https://example.org/a", ""])("%j", async (text) => {
    const engine = scriptedEngine();
    expect([await translateText(engine, text), engine.asked()]).toEqual([text, []]);
  });

  test("a reference", async () => {
    const blocks = pageOf([PROSE]).blocks.map((block) => ({ ...block, role: "reference" }));
    expect(await translateTexts(scriptedEngine(), [], { blocks })).toEqual([PROSE]);
  });

  test("a block that is already in the target language", async () => {
    expect(await translateText(scriptedEngine(), CHINESE, { targetLang: "zh-Hans" })).toBe(CHINESE);
  });
});

test("a page of such blocks has nothing to translate", () => {
  expect(
    hasTextToTranslate(pageOf(["42", "www.example.org", CHINESE], { targetLang: "zh-Hans" })),
  ).toBe(false);
});

test("one word is something to translate", () => {
  expect(hasTextToTranslate(pageOf(["42", "Contents"]))).toBe(true);
});

describe("the engine gets", () => {
  test("a page's sentences as one job, each once", async () => {
    const engine = scriptedEngine();
    await translateTexts(engine, [`${PROSE} ${MORE_PROSE}`, PROSE]);
    expect(engine.jobs.map(({ texts }) => texts)).toEqual([[PROSE, MORE_PROSE]]);
  });

  test("a job a block, if it reads blocks", async () => {
    const engine = scriptedEngine(undefined, "blocks");
    await translateTexts(engine, [`${PROSE} ${MORE_PROSE}`, PROSE]);
    expect(engine.jobs.map(({ texts }) => texts)).toEqual([[`${PROSE} ${MORE_PROSE}`], [PROSE]]);
  });

  test("all of a very long paragraph, in parts", async () => {
    const engine = scriptedEngine(undefined, "blocks");
    const long = Array.from(
      { length: 200 },
      (_, day) => `It rained on day ${day} of the trip.`,
    ).join(" ");
    await translateText(engine, long);
    expect(engine.asked().length).toBeGreaterThan(3);
    expect(engine.asked().join(" ")).toBe(long);
  });

  const context = [{ sourceText: "Before.", translatedText: "Antes." }];
  test.each([
    ["smart", { context: [], image: undefined }],
    ["advanced", { context, image: undefined }],
    ["visual", { context, image: Buffer.from("page") }],
  ])("what %s pays for", async (mode, job) => {
    const engine = scriptedEngine();
    await translateText(engine, PROSE, { mode, context, image: btoa("page") });
    expect(engine.jobs).toMatchObject([job]);
  });

  test("a quotation under its own language", async () => {
    const engine = scriptedEngine();
    await translateTexts(engine, [PROSE, RUSSIAN]);
    expect(engine.jobs.map(({ sourceLang }) => sourceLang)).toEqual(["en", "ru"]);
  });
});

test("line breaks stay", async () => {
  expect(await translateText(scriptedEngine(), "First line\n\nLast line")).toMatch(/^.+\n\n.+$/);
});

describe("one odd block is left as printed:", () => {
  test("noise on which the engine loops", async () => {
    const engine = scriptedEngine((text, filler) => (text === PROSE ? filler : "de de de de de"));
    expect((await translateTexts(engine, [PROSE, "ae rt fF eee"]))[1]).toBe("ae rt fF eee");
  });

  test("a name to which the engine adds words", async () => {
    const engine = scriptedEngine((text) => `${text} (em inglês)`);
    expect(await translateText(engine, "John Smith")).toBe("John Smith");
  });

  test("a quotation in a language that has no model", async () => {
    const engine = scriptedEngine((text, filler) => {
      if (text === RUSSIAN) throw new Refusal("unsupported_language", "No model");
      return filler;
    });
    expect((await translateTexts(engine, [PROSE, MORE_PROSE, RUSSIAN]))[2]).toBe(RUSSIAN);
  });
});

describe("a page fails when", () => {
  test.each([
    ["empty", ""],
    ["echoed", MORE_PROSE],
  ])("one sentence of prose comes back %s", async (_fault, reply) => {
    const engine = scriptedEngine((text, filler) => (text === PROSE ? filler : reply));
    await expect(translateTexts(engine, [PROSE, MORE_PROSE])).rejects.toMatchObject(FAILED);
  });

  test("most of its labels come back in the wrong script", async () => {
    const translating = translateTexts(
      scriptedEngine(() => "lorem"),
      ["Aims", "Results"],
      { targetLang: "ja" },
    );
    await expect(translating).rejects.toMatchObject(FAILED);
  });

  test("all its short lines are echoed", async () => {
    const slide = ["Aims of the study", "What we found", "Plans for the future"];
    await expect(
      translateTexts(
        scriptedEngine((text) => text),
        slide,
      ),
    ).rejects.toMatchObject(FAILED);
  });
});

test("a failed page calls off its other jobs", async () => {
  const engine = scriptedEngine(
    (text) => (text === PROSE ? new Promise(() => {}) : text),
    "blocks",
  );
  await translateTexts(engine, [PROSE, MORE_PROSE]).catch(() => {});
  expect(engine.jobs[0].signal.aborted).toBe(true);
});

test("a second try asks only for what the first did not finish", async () => {
  const finished = [];
  const onFinished = (part) => finished.push(part);
  const [first] = await translateTexts(scriptedEngine(), [PROSE], {}, { onFinished });

  const engine = scriptedEngine();
  const texts = await translateTexts(engine, [PROSE, MORE_PROSE], {}, { finished });
  expect([texts[0], engine.asked()]).toEqual([first, [MORE_PROSE]]);
});
