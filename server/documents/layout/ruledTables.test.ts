import { expect, test } from "vitest";
import { blocksOf, draw, gridOf, print, PROSE, rolesOf } from "./test/print";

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
