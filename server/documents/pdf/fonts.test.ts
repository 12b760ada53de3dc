import { expect, test } from "vitest";
import { describeFont } from "./fonts";

test.each(["ABCDEF+Arial-BoldMT", "CMBX12", "NimbusRomNo9L-Medi", "HiraKakuPro-W6"])(
  "%s is bold",
  (name) => {
    expect(describeFont(name, 0).isBold).toBe(true);
  },
);

test.each([
  ["CourierNewPSMT", true],
  ["ABCDEF+CMTT10", true],
  ["ArialUnicodeMS", false],
  ["MonotypeCorsiva", false],
])("%s has isMonospaced %s", (name, isMonospaced) => {
  expect(describeFont(name, 0).isMonospaced).toBe(isMonospaced);
});

test.each([
  ["CMEX10", "X", "∑"],
  ["Wingdings-Regular", "§", "•"],
])("in %s, %s is read as %s", (name, named, shown) => {
  expect(describeFont(name, 0).readSymbol(named)).toBe(shown);
});
