import { expect, test } from "vitest";
import { blocksOf, textsOf } from "./test/wordFiles";
import { p, r } from "./test/wordXml";

function m(name: string, ...contents: string[]): string {
  const inner = contents.map((each) =>
    each.startsWith("<") ? each : `<m:r><m:t>${each}</m:t></m:r>`,
  );
  return `<m:${name}>${inner.join("")}</m:${name}>`;
}

const SQUARE = m("sSup", m("e", "x"), m("sup", "2"));
const SUM_SIGN = m("naryPr", `<m:chr m:val="∑"/>`);

test("an equation within a sentence stays in it", async () => {
  expect(await textsOf(p(r("Let ") + m("oMath", SQUARE) + r(" grow.")))).toEqual(["Let x² grow."]);
});

test("a displayed equation is a formula between the text around it", async () => {
  const body = p(r("Hence") + m("oMathPara", m("oMath", "y=", SQUARE)) + r("holds."));
  expect((await blocksOf(body)).map(({ role, sourceText }) => [role, sourceText])).toEqual([
    [undefined, "Hence"],
    ["formula", "y=x²"],
    [undefined, "holds."],
  ]);
});

test("an equation with only its number beside it is a formula", async () => {
  const blocks = await blocksOf(p(m("oMath", "rate=", SQUARE) + r("<w:tab/>") + r("(3)")));
  expect(blocks).toMatchObject([{ role: "formula", sourceText: "rate=x² (3)" }]);
});

test.each([
  ["(a+b)/2", m("f", m("num", "a+b"), m("den", "2"))],
  ["³√(x²)", m("rad", m("deg", "3"), m("e", SQUARE))],
  ["v_(max)", m("sSub", m("e", "v"), m("sub", "max"))],
  ["∑_(i=1)^n x", m("nary", SUM_SIGN, m("sub", "i=1"), m("sup", "n"), m("e", "x"))],
  ["(a; b)", m("d", m("e", m("m", m("mr", m("e", "a")), m("mr", m("e", "b")))))],
])("the structure of %s survives in one line", async (line, equation) => {
  expect(await textsOf(p(m("oMath", equation)))).toEqual([line]);
});
