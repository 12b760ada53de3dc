import sharp from "sharp";
import { expect, test } from "vitest";
import { type Draft, exported, valueIn } from "./test/exported";

const create = { width: 8, height: 4, channels: 3, background: "teal" } as const;
const JPEG = await sharp({ create }).jpeg().toBuffer();
const PICTURES = new Map([["map", JPEG]]);

function figure(width = 200, height = 100): Draft {
  return { role: "figure", picture: { ref: "map", width, height } };
}

test("a figure carries over as its JPEG", async () => {
  const { html } = await exported([figure()], {}, PICTURES);
  expect(html).toBe(`<p><img src="data:image/jpeg;base64,${JPEG.toString("base64")}" /></p>`);
});

test("a wide figure is shrunk to the page in proportion", async () => {
  const [drawing] = (await exported([figure(902, 200)], {}, PICTURES)).all("w:drawing");
  const points = (side: string) => Number(valueIn(drawing, "wp:extent", side)) / 12_700;
  expect([points("cx"), points("cy")]).toEqual([451, 100]);
});

test("a missing picture is marked", async () => {
  expect((await exported([figure()])).lines).toEqual(["A picture on page 1 is not included."]);
});

test("a formula whose picture is missing keeps its text", async () => {
  const { lines } = await exported([{ ...figure(), role: "formula", sourceText: "E = mc²" }]);
  expect(lines.at(-1)).toBe("E = mc²");
});
