import fc from "fast-check";
import { expect, test } from "vitest";
import { findSpans, NO_GLOSSARY } from "./spans";
import { withoutTokens, withTokens } from "./tokens";

const spansOf = (text) => findSpans(text, "en", NO_GLOSSARY);
const restore = (source, reply) => withoutTokens(reply, source, spansOf(source));

test("tokens may come back in another order", () => {
  expect(restore("from α to β", "até ZX2 desde ZX1").text).toBe("até β desde α");
});

test("a token is known in another case and with a space in it", () => {
  expect(restore("the α", "o zx 1").text).toBe("o α");
});

test("a marker goes back against its word", () => {
  expect(restore("damages[^7] paid", "danos [1] pagos").text).toBe("danos[^7] pagos");
});

test("a marker that comes back twice is put back once", () => {
  expect(restore("damages[^7] paid", "danos[1] pagos[1]").text).toBe("danos[^7] pagos");
});

test("the remains of a token count as a loss", () => {
  expect(restore("the α", "o ZX1 ZXX").lost).toHaveLength(1);
});

test("any text comes back through its tokens, but for spaces", () => {
  const unit = fc.constantFrom(
    "word",
    " ",
    "α",
    "2",
    "[3]",
    "[^1]",
    "ZX1",
    "zx",
    "[",
    "]",
    "=",
    "a@b",
    "$&",
  );
  const holds = fc.property(fc.string({ unit, maxLength: 30, size: "max" }), (text) => {
    const restored = restore(text, withTokens(text, spansOf(text)));
    expect(restored.lost).toEqual([]);
    expect(restored.text.replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
