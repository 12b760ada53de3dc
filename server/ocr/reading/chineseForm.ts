import type { Language } from "@twinleaf/core/languages";
import { sumOf } from "../../collections";
import type { GreyImage } from "../pixels/greyImage";
import type { LineReader } from "./lineReader";
import { modelsOf } from "./models";
import { confidenceOf, type Reading } from "./readings";

const MIN_LEGIBLE_CONFIDENCE = 70;
/** On simplified text the two models nearly tie; on traditional text its own leads by 5 or more. */
const MIN_TRADITIONAL_LEAD = 2;

/**
 * Whether Chinese lines are simplified or traditional. Each model writes the other's characters
 * in its own form, so the text does not tell, and the confidence only over many characters.
 */
export async function formOfChinese(strips: GreyImage[], read: LineReader): Promise<Language> {
  const [simplified, traditional] = await Promise.all(
    [...modelsOf("zh-Hans"), ...modelsOf("zh-Hant")].map(({ name }) => read(strips, name)),
  );
  const confidenceInCharacters = (readings: Reading[]): number => {
    const words = readings
      .filter((_, at) => confidenceOf(traditional[at]) >= MIN_LEGIBLE_CONFIDENCE)
      .flat()
      .filter((word) => /^\p{Script=Han}+$/u.test(word.text));
    return sumOf(words, (word) => word.confidence) / Math.max(1, words.length);
  };
  const lead = confidenceInCharacters(traditional) - confidenceInCharacters(simplified);
  return lead >= MIN_TRADITIONAL_LEAD ? "zh-Hant" : "zh-Hans";
}
