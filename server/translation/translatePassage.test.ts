import { describe, expect, test } from "vitest";
import { BANK, scriptedEngine, translateText } from "./test/pages";

/** Gives the listed replies, and filler for any other text. */
const answering = (replies, reads?) =>
  scriptedEngine((text, filler) => replies[text] ?? filler, reads);
const margem = { glossary: [{ sourceTerm: "bank", targetTerm: "margem" }] };

describe("a glossary term", () => {
  test("that the engine chose by itself needs no second question", async () => {
    const engine = answering({ "The bank fell.": "A margem caiu." });
    await translateText(engine, "The bank fell.", margem);
    expect(engine.asked()).toHaveLength(1);
  });

  test("that the engine missed is written in, so that its article agrees", async () => {
    const engine = answering({
      "The bank fell.": "O banco caiu.",
      "The margem fell.": "A margem caiu.",
    });
    expect(await translateText(engine, "The bank fell.", margem)).toBe("A margem caiu.");
  });

  test("that the engine cannot copy goes through as a token", async () => {
    const engine = answering({ "The ZX1 fell.": "O ZX1 caiu." });
    expect(await translateText(engine, "The bank fell.", { glossary: BANK })).toBe("O 河岸 caiu.");
  });

  test("whose token is lost has its two sides translated", async () => {
    const engine = answering({
      "The old ZX1 fell.": "O velho caiu.",
      "The old": "O velho",
      "fell.": "caiu.",
    });
    expect(await translateText(engine, "The old bank fell.", { glossary: BANK })).toBe(
      "O velho 河岸 caiu.",
    );
  });

  test("stands in the result as often as in the source", async () => {
    const engine = answering({
      "One bank faces the other bank.": "Uma margem olha para o outro banco.",
    });
    const result = await translateText(engine, "One bank faces the other bank.", margem);
    expect(result.match(/margem/g)).toHaveLength(2);
  });

  test("takes a capital at the start of a sentence", async () => {
    expect(await translateText(scriptedEngine(), "Bank", margem)).toBe("Margem");
  });

  test("is plain text, whatever signs it holds", async () => {
    const glossary = [{ sourceTerm: "drum", targetTerm: "cilindro $& $1" }];
    expect(await translateText(scriptedEngine(), "Buy a drum.", { glossary })).toContain(
      "cilindro $& $1",
    );
  });
});

test.each(["sentences", "blocks"])(
  "an engine that reads %s keeps what is fixed, and shows no token",
  async (reads) => {
    const source = "As shown [12], damages[^1] of 1,500 USD are on https://example.org/a if α < 2.";
    expect(await translateText(scriptedEngine(undefined, reads), source)).toMatch(
      /^[^Z]+ \[12\],[^Z]+\[\^1\][^Z]+1,500[^Z]+https:\/\/example\.org\/a [^Z]+α < 2\.$/,
    );
  },
);

test("a lost marker goes to the end of its sentence", async () => {
  const engine = answering({
    "Damages[1] were paid.": "Os danos foram pagos.",
    "He left.": "Ele saiu.",
  });
  expect(await translateText(engine, "Damages[^4] were paid. He left.")).toBe(
    "Os danos foram pagos.[^4] Ele saiu.",
  );
});

test("an anchor that the engine made up is dropped", async () => {
  const engine = answering({ "He left.": "Ele saiu.[^9]" }, "blocks");
  expect(await translateText(engine, "He left.")).toBe("Ele saiu.");
});

test("a word that comes back the same keeps its own punctuation", async () => {
  expect(await translateText(answering({ Single: "Single (" }), "Single")).toBe("Single");
});

test("a number that the engine changed is put right", async () => {
  const engine = answering({
    "It cost 1,500 USD.": "Custou 150 USD.",
    "It cost ZX1 USD.": "Custou ZX1 USD.",
  });
  expect(await translateText(engine, "It cost 1,500 USD.")).toBe("Custou 1,500 USD.");
});

test("a paragraph with a faulty reply is asked for sentence by sentence", async () => {
  const engine = answering(
    { "He came. He left.": "", "He came.": "Ele veio.", "He left.": "Ele saiu." },
    "blocks",
  );
  expect(await translateText(engine, "He came. He left.")).toBe("Ele veio. Ele saiu.");
});

describe("a sentence on which the engine loops", () => {
  const [first, second] = ["When the winter was over,", "they repaired the bridge."];
  const replies = {
    [`${first} ${second}`]: "Quando o o o o o inverno.",
    [first]: "Quando o inverno acabou,",
  };

  test("is asked for in halves", async () => {
    const engine = answering({ ...replies, [second]: "repararam a ponte." });
    expect(await translateText(engine, `${first} ${second}`)).toBe(
      "Quando o inverno acabou, repararam a ponte.",
    );
  });

  test("fails its page if a half is faulty too", async () => {
    const translating = translateText(
      answering({ ...replies, [second]: "" }),
      `${first} ${second}`,
    );
    await expect(translating).rejects.toMatchObject({ code: "engine_failed" });
  });
});
