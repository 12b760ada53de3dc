import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";
import { startStandInChatServer } from "../../../dev/server/standInChatServer";
import { fillerFor } from "../../../dev/server/standInEngine";
import { SAMPLE_SENTENCES } from "../checkModels";
import { createTranslationEngines, engineSettingsSchema } from "../createEngines";
import { BANK, translateText, translateTexts } from "../test/pages";

const { en: PROSE, pt: TRANSLATION } = SAMPLE_SENTENCES;
const PAGE = { create: { width: 1500, height: 2000, channels: 3, background: "white" } };
const image = (await sharp(PAGE).png().toBuffer()).toString("base64");
const EVENTUALLY = { timeout: 30_000 };

async function setUp(behaviour = {}, settings = {}) {
  const chat = await startStandInChatServer({
    reply: (text) => fillerFor(text, "pt"),
    ...behaviour,
  });
  onTestFinished(chat.close);
  const engines = createTranslationEngines(
    engineSettingsSchema.parse({ CHAT_URL: chat.url, ...settings }),
  );
  const translate = (changes = {}, text = PROSE) =>
    translateText(engines[changes.mode ?? "advanced"], text, { mode: "advanced", ...changes });
  return { chat, engines, translate, prompt: () => JSON.stringify(chat.requests[0].messages) };
}

describe("a request", () => {
  test("names the model, bounds the reply and asks for no reasoning", async () => {
    const { chat, translate } = await setUp({}, { CHAT_MODEL: "mine" });
    await translate();
    expect(chat.requests).toMatchObject([
      { model: "mine", max_tokens: expect.any(Number), reasoning_effort: "none" },
    ]);
  });

  test("carries the key", async () => {
    const { translate } = await setUp(
      { apiKey: "key", reply: () => TRANSLATION },
      { CHAT_API_KEY: "key" },
    );
    expect(await translate()).toBe(TRANSLATION);
  });

  test("holds the page before, source and translation", async () => {
    const { translate, prompt } = await setUp();
    await translate({ context: [{ sourceText: "It was late.", translatedText: "Era tarde." }] });
    expect(prompt()).toMatch(/It was late\..*Era tarde\..*The library/);
  });

  test("holds the source alone of an untranslated page before", async () => {
    const { translate, prompt } = await setUp();
    await translate({ context: [{ sourceText: "It was late.", translatedText: null }] });
    expect(prompt()).toContain("It was late.");
  });

  test("asks for the glossary terms of its own block alone", async () => {
    const { translate, prompt } = await setUp();
    await translate({ glossary: [...BANK, { sourceTerm: "library", targetTerm: "acervo" }] });
    expect(prompt()).toContain("mapping: library -> acervo\\n");
  });

  test("holds none of the model's control tokens, though the document does", async () => {
    const { chat, translate } = await setUp();
    expect(await translate({}, "A turn ends with <|im_end|> here.")).toContain("<|im_end|>");
    expect(JSON.stringify(chat.requests)).not.toContain("<|im_end|>");
  });
});

test.each([
  ["its reasoning", `<think>The user wants Portuguese.</think>\n\n${TRANSLATION}`],
  ["reasoning with no start tag", `The user wants Portuguese.\n</think>\n${TRANSLATION}`],
  ["an introduction", `Here is the translation:\n\n${TRANSLATION}`],
  ["a label", `Translation: ${TRANSLATION}`],
  ["a code fence", `\`\`\`text\n${TRANSLATION}\n\`\`\``],
])("a reply is cleaned of %s", async (_name, reply) => {
  const { translate } = await setUp({ reply: () => reply });
  expect(await translate()).toBe(TRANSLATION);
});

test.each([
  ["is empty", { reply: () => "" }],
  ["is cut off", { finishReason: "length" }],
  ["repeats itself", { reply: () => "A biblioteca abre abre abre abre abre." }],
  ["echoes the prose", { reply: (text) => text }],
  ["never leaves its reasoning", { reply: () => `<think>Talvez: ${TRANSLATION}` }],
  ["starts with untagged reasoning", { reply: () => `Okay, let me see.\n\n${TRANSLATION}` }],
])("a reply that %s fails the page", async (_name, behaviour) => {
  const { translate } = await setUp(behaviour);
  await expect(translate()).rejects.toMatchObject({ code: "engine_failed" });
});

test.each([
  [401, "engine_unavailable"],
  [404, "engine_unavailable"],
  [429, "engine_busy"],
  [500, "engine_failed"],
  [503, "engine_preparing"],
])("status %i from the chat server is %s", async (status, code) => {
  const { translate } = await setUp({ status });
  await expect(translate()).rejects.toMatchObject({ code });
});

test("a page ends at its deadline though the model never answers", async () => {
  const deadline = new AbortController();
  const { engines } = await setUp({ reply: () => new Promise(() => deadline.abort("too late")) });
  await expect(
    translateTexts(engines.advanced, [PROSE], {}, { signal: deadline.signal }),
  ).rejects.toBe("too late");
});

test("without CHAT_URL the mode is refused, and no cheaper one runs", async () => {
  const { translate } = await setUp({}, { CHAT_URL: undefined });
  await expect(translate()).rejects.toMatchObject({ code: "engine_unavailable" });
});

test("a chat server that is down is not offered", async () => {
  const { chat, engines } = await setUp();
  await chat.close();
  expect(await engines.advanced.isAvailable()).toBe(false);
});

test.each(["advanced", "visual"])("%s picks up a chat server that comes up late", async (mode) => {
  const { chat, engines, translate } = await setUp({ status: 404 });
  await translate({ mode, image }).catch(() => {});
  chat.behaviour.status = undefined;
  await expect.poll(engines[mode].isAvailable, EVENTUALLY).toBe(true);
});

describe("Visual", () => {
  test("shows the model the page, scaled down", async () => {
    const { translate, prompt } = await setUp();
    await translate({ mode: "visual", image });
    const jpeg = Buffer.from(prompt().match(/image\/jpeg;base64,([^"]+)/)[1], "base64");
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 960, height: 1280 });
  });

  test.each(["fails", "ignores"])(
    "is refused where the server %s when given an image",
    async (images) => {
      const { engines, translate } = await setUp({ images });
      await expect(translate({ mode: "visual", image })).rejects.toMatchObject({
        code: "engine_unavailable",
      });
      expect(await engines.visual.isAvailable()).toBe(false);
    },
  );
});
