import { expect, test } from "vitest";
import { mainScript } from "./scripts";

test.each([
  ["A quiet room", "latin"],
  ["Тихая комната", "cyrillic"],
  ["غرفة هادئة", "arabic"],
  ["ห้องเงียบ", "thai"],
  ["조용한 방", "hangul"],
  ["安静的房间", "han"],
  ["静かな部屋", "japanese"],
])("%s is written in %s", (text, script) => {
  expect(mainScript(text)).toBe(script);
});

test.each(["", "12.5%", "• • •", "x = 2", "αβγ", "١٢٣", "๑๒"])("%j has no words", (text) => {
  expect(mainScript(text)).toBeNull();
});

test("a few Latin names do not outweigh a Chinese sentence", () => {
  expect(mainScript("我们用 Transformer 和 PostgreSQL")).toBe("han");
});

test("one quoted kana does not make Chinese Japanese", () => {
  expect(mainScript("这家商店的招牌上写着一个の字，路过的人都会看一眼。")).toBe("han");
});
