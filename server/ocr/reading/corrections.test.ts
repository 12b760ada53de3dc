import { expect, test } from "vitest";
import { corrected } from "./corrections";

function correctedText(line) {
  const words = corrected(line.split(" ").map((text) => ({ text })));
  return words.map((word) => word.text).join(" ");
}

test("a bar before a word in lower case is the pronoun I", () => {
  expect(correctedText("so | think | Home")).toBe("so I think | Home");
});

test("Thai sara am is one character, as people type it", () => {
  expect(correctedText("\u0e4d \u0e32")).toBe("\u0e33");
});

test("an Arabic comma is restored where a quotation mark or hamza cannot stand", () => {
  expect(correctedText("النهر» المدرسةء")).toBe("النهر، المدرسة،");
});

test("an Arabic quotation and a real hamza stay", () => {
  expect(correctedText("«النهر» الماء")).toBe("«النهر» الماء");
});

test("a comma after a Chinese character is full-width", () => {
  expect(correctedText("冬天 , 3 ,")).toBe("冬天 ， 3 ,");
});
