import { type Language, LANGUAGE_CODES, LANGUAGES, type Script } from "@twinleaf/core/languages";

export interface Model {
  /** The name of its .traineddata file. */
  name: string;
  language: Language;
  script: Script;
}

const MODEL_NAMES: Record<Language, string[]> = {
  "zh-Hans": ["chi_sim"],
  "zh-Hant": ["chi_tra"],
  en: ["eng"],
  ar: ["ara"],
  // The second reads a column of vertical text that lies on its side, as any line.
  ja: ["jpn", "jpn_vert"],
  ko: ["kor"],
  th: ["tha"],
  fr: ["fra"],
  es: ["spa"],
  de: ["deu"],
  ru: ["rus"],
  id: ["ind"],
  pt: ["por"],
};

const MODELS: Model[] = LANGUAGE_CODES.flatMap((language) =>
  MODEL_NAMES[language].map((name) => ({ name, language, script: LANGUAGES[language].script })),
);

export function modelsOf(language: Language): Model[] {
  return MODELS.filter((model) => model.language === language);
}

/** Every page needs it: it reads footnote markers, and Latin words among those of other scripts. */
export const [ENGLISH] = modelsOf("en");

export function readableLanguages(installed: string[]): Language[] {
  return LANGUAGE_CODES.filter((language) =>
    [ENGLISH, ...modelsOf(language)].every(({ name }) => installed.includes(name)),
  );
}
