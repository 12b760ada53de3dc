import { Refusal } from "@twinleaf/core/errors";
import { expect, test, vi } from "vitest";
import { SAMPLE_SENTENCES } from "../../server/translation/checkModels";
import { BANK, scriptedEngine, translateText } from "../../server/translation/test/pages";
import { createStandInEngine, STAND_IN_MARK, withStandIn } from "./standInEngine";

const refusing = (code) => scriptedEngine(() => Promise.reject(new Refusal(code, "No")));

test.each(Object.keys(SAMPLE_SENTENCES))(
  "%s comes out marked in every language",
  async (sourceLang) => {
    const { [sourceLang]: text, ...others } = SAMPLE_SENTENCES;
    for (const targetLang of Object.keys(others)) {
      expect(
        await translateText(createStandInEngine(), text, { sourceLang, targetLang }),
      ).toContain(STAND_IN_MARK);
    }
  },
);

test("glossary terms are applied", async () => {
  const page = { targetLang: "zh-Hans", glossary: BANK };
  expect(await translateText(createStandInEngine(), "She sat on the bank.", page)).toContain(
    "河岸",
  );
});

test.each(["engine_unavailable", "unsupported_language"])("it takes over on %s", async (code) => {
  expect(await translateText(withStandIn(refusing(code), vi.fn()), "Hello")).toContain(
    STAND_IN_MARK,
  );
});

test("it hides no failure of a real engine", async () => {
  const engine = withStandIn(refusing("engine_failed"), vi.fn());
  await expect(translateText(engine, "Hello")).rejects.toMatchObject({ code: "engine_failed" });
});

test("a reason for taking over is told once", async () => {
  const onMissing = vi.fn();
  const engine = withStandIn(refusing("engine_unavailable"), onMissing);
  await Promise.all([translateText(engine, "Hello"), translateText(engine, "Goodbye")]);
  expect(onMissing).toHaveBeenCalledOnce();
});
