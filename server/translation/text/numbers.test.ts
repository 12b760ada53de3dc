import { expect, test } from "vitest";
import { holdsNumber } from "./numbers";

test.each([
  ["1,500", "1.500 USD", "pt"],
  ["1,500", "1\u202f500 USD", "fr"],
  ["1,500", "١٥٠٠ دولار", "ar"],
  ["20,000", "20 mil pessoas", "pt"],
  ["31.12.2020", "December 31, 2020", "en"],
  ["3", "三只猫", "zh-Hans"],
])("%s is kept in %s", (number, translation, language) => {
  expect(holdsNumber(translation, number, language)).toBe(true);
});

test.each([
  ["1,500", "150 USD"],
  ["3.2", "secção 3"],
  ["66", "Crescimento em 1966"],
])("%s is lost in %s", (number, translation) => {
  expect(holdsNumber(translation, number, "pt")).toBe(false);
});
