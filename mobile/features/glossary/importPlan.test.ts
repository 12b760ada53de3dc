import { ENGLISH_TO_CHINESE } from "@/test/samples";
import { planImport } from "./importPlan";

const bank = {
  id: "1",
  sourceTerm: "bank",
  targetTerm: "河岸",
  note: "Of a river",
  ...ENGLISH_TO_CHINESE,
};

test("a row with no note leaves the present note alone", () => {
  const { changed } = planImport([{ ...bank, targetTerm: "岸", note: "" }], [bank]);
  expect(changed[0].term).toEqual({ ...bank, targetTerm: "岸" });
});

test("a row that says what the glossary says changes nothing", () => {
  expect(planImport([{ ...bank, sourceTerm: "Bank" }], [bank])).toEqual({
    added: [],
    changed: [],
    unchangedCount: 1,
  });
});

test("the same term for other languages is a new entry", () => {
  expect(planImport([{ ...bank, targetLang: "ja" }], [bank]).added).toHaveLength(1);
});
