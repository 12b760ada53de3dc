import { expect, test } from "vitest";
import { blocksOf, draw, gridOf, print, PROSE, PROSE_TEXT, rolesOf, textsOf } from "./test/print";

const rules = (...heights) => heights.map((top) => draw("rule", 70, top, 200, 0));

test("a cell's lines are joined between its borders", () => {
  const text = [
    print("Port      Remark"),
    print(["Dover     Closed in", "          Winter"], { top: 220 }),
    print("Calais    Open", { top: 252 }),
  ];
  const borders = [...rules(188, 206, 238, 258), draw("rule", 115, 188, 0, 70)];
  expect(gridOf(blocksOf(...text, ...borders))[1]).toEqual(["Dover", "Closed in Winter"]);
});

test("a table with three level rules is read line by line", () => {
  const text = [
    print("Port      Ships    Tons"),
    print(["Dover     12       900", "Calais             450"], { top: 220 }),
  ];
  expect(gridOf(blocksOf(...text, ...rules(188, 206, 238)))).toEqual([
    ["Port", "Ships", "Tons"],
    ["Dover", "12", "900"],
    ["Calais", undefined, "450"],
  ]);
});

test("a table with pictures in it is shown whole, with its text kept", () => {
  const text = print(["Port      Flag", "Dover     White"], { leading: 20 });
  const drawn = [
    ...rules(188, 206, 280),
    draw("rule", 115, 188, 0, 92),
    draw("image", 130, 230, 40, 40),
  ];
  expect(blocksOf(text, ...drawn)).toMatchObject([
    { role: "figure", sourceText: "Port Flag Dover White" },
  ]);
});

test("a paragraph between two rules is no table", () => {
  expect(rolesOf(print(PROSE), ...rules(188, 245))).toEqual(["paragraph"]);
});

const grid = [...rules(188, 206, 280), draw("rule", 115, 188, 0, 92)];
const secondRowOf = (...row) => gridOf(blocksOf(print("Port      Remark"), ...row, ...grid))[1];

test("an entry that hangs over its border keeps to its own cell", () => {
  const row = [
    print("(Dunkirk)", { top: 220 }),
    print("Open            Yes", { left: 123, top: 220 }),
  ];
  expect(secondRowOf(...row, draw("rule", 190, 188, 0, 92))).toEqual(["(Dunkirk)", "Open", "Yes"]);
});

test("a dash in a cell stays with its item", () => {
  const list = print(["-  Tolls", "-  Tides"], { left: 122, top: 232 });
  expect(secondRowOf(print("Dover     Beware:", { top: 220 }), list)).toEqual([
    "Dover",
    "Beware: - Tolls - Tides",
  ]);
});

test("sentences in a table that cannot be read as cells are still translated", () => {
  const text = [
    print(["Port      Remark", "Dover"], { leading: 20 }),
    print(PROSE, { left: 122, top: 220, size: 6 }),
  ];
  expect(textsOf(...text, ...grid, draw("image", 75, 230, 35, 35))).toContain(PROSE_TEXT);
});

test("a plot on a grid is a figure with its ticks, and no table", () => {
  const legend = print(["Dover     Tons", "Calais    Ships"], { leading: 20, size: 9 });
  const ticks = [60, 65, 70, 75].map((value, at) =>
    print(`${value}`, { left: 80 + 50 * at, top: 292, size: 8 }),
  );
  expect(
    rolesOf(
      print(PROSE, { top: 400 }),
      legend,
      ...ticks,
      ...grid,
      draw("drawing", 75, 230, 190, 45),
    ),
  ).toEqual(["figure", "paragraph"]);
});
