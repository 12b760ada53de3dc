import { afterAll, beforeAll, expect, test } from "vitest";
import { readPublishedModel, startStandInRegistry } from "../../../dev/server/standInRegistry";
import { paragraphs } from "../../test/client";
import { startTestServer } from "../../test/testServer";
import { checkModel } from "../checkModels";
import { createTranslationEngines, engineSettingsSchema } from "../createEngines";
import { BANK, emptyFolder, translateText, whenPrepared } from "../test/pages";
import { testModelPath } from "../test/testModels";

const [HOUSE, CASA] = ["The house has two windows.", "A casa tem duas janelas."];
const MODELS_DIR = await emptyFolder(afterAll);
let smart, server;

beforeAll(async () => {
  const [there, back] = await Promise.all(
    ["en-pt", "pt-en"].map((direction) =>
      readPublishedModel(testModelPath("TEST_MODELS_DIR"), direction),
    ),
  );
  const damaged = Object.fromEntries(
    Object.keys(there.files).map((name) => [name, Buffer.alloc(999)]),
  );
  // The Portuguese model also plays other languages', so that there are many pairs to load.
  const copies = ["en-es", "en-fr", "en-id"].map((direction) => ({ ...there, direction }));
  const registry = await startStandInRegistry([
    there,
    back,
    ...copies,
    { direction: "en-de", files: damaged },
  ]);
  const settings = { MODELS_DIR, MODEL_REGISTRY_URL: registry.url, SMART_THREADS: 2 };
  const translationEngines = createTranslationEngines(engineSettingsSchema.parse(settings));
  smart = translationEngines.smart;
  await checkModel(smart, { sourceLang: "en", targetLang: "pt" });
  server = await startTestServer({ translationEngines, settings: { FREE_UNITS: 100 } });
  return () => Promise.all([server.close(), registry.close()]);
});

const translate = (text, changes?) => whenPrepared(() => translateText(smart, text, changes));

function askEngine(text, sourceLang, targetLang) {
  const { signal } = new AbortController();
  return whenPrepared(() => smart.translate({ texts: [text], sourceLang, targetLang, signal }));
}

test("acceptance check 7: with bank → 河岸 in the glossary, the page uses 河岸", async () => {
  const reader = await server.signUp();
  const blocks = paragraphs("She walked to the bank and waited there.");
  const { body } = await reader.translate({ blocks, glossary: BANK });
  expect(body.blocks[0].machineText).toMatch(/^Ela .* 河岸 e esperou/);
});

test("Portuguese is translated into English", async () => {
  expect(await translate(CASA, { sourceLang: "pt", targetLang: "en" })).toBe(HOUSE);
});

test("a term in the target language gets its own article", async () => {
  const glossary = [{ sourceTerm: "contract", targetTerm: "escritura" }];
  expect(await translate("The agent must sign the contract.", { glossary })).toContain(
    "a escritura",
  );
});

test("a footnote's marker stays on its word", async () => {
  expect(await translate("The damages[^1] were awarded.")).toContain("danos[^1]");
});

test("a citation, an address and an amount survive", async () => {
  expect(await translate("As shown [12], see https://example.org/a_b?c=1 for 1,500 USD.")).toMatch(
    /^Como [a-z]+ \[12\], [a-z]+ https:\/\/example\.org\/a_b\?c=1 [a-z]+ 1[.,]500 USD\.$/,
  );
});

test.each(["α = 0.05", "km²", "图书馆", "😀", "ann@example.org", "Dvořák"])(
  "%s survives",
  async (span) => {
    expect(await translate(`The teacher wrote ${span} on the board.`)).toContain(span);
  },
);

test("a heading in capitals stays in capitals", async () => {
  expect(await translate("THE HISTORY OF THE CITY")).toBe("A HISTÓRIA DA CIDADE");
});

test("a sentence far past the model's length keeps every clause", async () => {
  const years = Array.from({ length: 40 }, (_, index) => String(1901 + index));
  const sentence = years.map((year) => `the river flooded the town in ${year}`).join(", and ");
  expect((await translate(sentence)).match(/\d+/g)).toEqual(years);
});

test("a pair without English goes through English", async () => {
  expect(await askEngine(CASA, "pt", "es")).toEqual([CASA]);
});

test("two models that are loaded together do not disturb each other", async () => {
  for (let turn = 0; turn < 20; turn++) {
    expect([await askEngine(HOUSE, "en", "pt"), await askEngine(CASA, "pt", "en")]).toEqual([
      [CASA],
      [HOUSE],
    ]);
  }
});

test("more pairs than a thread holds can be used in turn", async () => {
  const targets = ["pt", "es", "fr", "id"];
  for (const targetLang of [...targets, ...targets, ...targets]) {
    expect(await askEngine(HOUSE, "en", targetLang)).toEqual([CASA]);
  }
});

test("a model that aborts its runtime fails its page alone", async () => {
  await expect(translate(HOUSE, { targetLang: "de" })).rejects.toMatchObject({
    code: "engine_failed",
  });
  expect(await translate(HOUSE)).toBe(CASA);
});

test("thirty small pages at once are all served", async () => {
  const reader = await server.signUp();
  const replies = await Promise.all(Array.from({ length: 30 }, () => reader.translate()));
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});
