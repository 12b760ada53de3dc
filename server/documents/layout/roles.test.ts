import { expect, test } from "vitest";
import { blocksOf, CODE, draw, print, PROSE, rolesOf } from "./test/print";

const after = (lines, setting = {}, ...drawn) =>
  blocksOf(print(PROSE), print(lines, { top: 270, ...setting }), ...drawn).slice(1);

test("a list item's marker is kept apart from its text", () => {
  expect(after(["a) Tickets", "b) Passports"])).toMatchObject([
    { role: "listItem", marker: "a)", sourceText: "Tickets" },
    { role: "listItem", marker: "b)", sourceText: "Passports" },
  ]);
});

test("an indented item is one level deeper", () => {
  expect(after(["• Papers", "   • Tickets", "• Luggage"]).map(({ level }) => level)).toEqual([
    1, 2, 1,
  ]);
});

test("a bullet that is drawn as a shape makes a list item", () => {
  expect(after("Tickets", { left: 90 }, draw("drawing", 78, 265, 3, 3))).toMatchObject([
    { marker: "•" },
  ]);
});

test("code keeps its lines and their indents", () => {
  const code = ["if (late) {", "    wait(10);", "}"];
  expect(after(code, { font: CODE })).toMatchObject([
    { role: "code", sourceText: code.join("\n") },
  ]);
});

test("a typewritten document is not code", () => {
  expect(rolesOf(print(PROSE, { font: CODE }))).toEqual(["paragraph"]);
});

test("a sentence that opens with a figure's name is no caption", () => {
  expect(after("Figure 2 shows the route.")[0].role).toBeUndefined();
});
