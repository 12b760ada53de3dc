import { expect, test } from "vitest";
import { exported, has, text } from "./test/exported";

async function leftToRightRunsOf(arabic: string) {
  const { all } = await exported([text("Source", arabic)], {
    kind: "translation",
    targetLang: "ar",
  });
  return all("w:r")
    .filter((run) => !has(run, "w:rtl"))
    .map((run) => run.textContent);
}

test("Arabic runs right to left beside its English source", async () => {
  const { all } = await exported([text("It paid 1,500 USD.", "دفعت 1,500 USD.")], {
    targetLang: "ar",
  });
  expect(all("w:p").map((paragraph) => has(paragraph, "w:bidi"))).toEqual([false, true]);
});

test.each(["1,500 USD", "$12.5", "Rule 23(b)", "https://example.org/a?b=1"])(
  "%s stays one left-to-right run inside Arabic",
  async (phrase) => {
    expect(await leftToRightRunsOf(`دفعت الشركة ${phrase} (نقدًا).`)).toEqual([phrase]);
  },
);

test("brackets around a Latin word stay with the Arabic", async () => {
  expect(await leftToRightRunsOf("الأمم المتحدة (UN).")).toEqual(["UN"]);
});

test("an Arabic source runs right to left though its language is unknown", async () => {
  const { all } = await exported([text("مقدمة")], { kind: "source", sourceLang: null });
  expect(has(all("w:p")[0], "w:bidi")).toBe(true);
});

test("an English line in an Arabic document runs left to right", async () => {
  const { all } = await exported([text("Abstract.")], { kind: "source", sourceLang: "ar" });
  expect(has(all("w:p")[0], "w:bidi")).toBe(false);
});
