import type { Language } from "@twinleaf/core/languages";

export const MODEL_OF_LANGUAGE: Record<Language, string> = {
  "zh-Hans": "chi_sim",
  "zh-Hant": "chi_tra",
  en: "eng",
  ar: "ara",
  ja: "jpn",
  ko: "kor",
  th: "tha",
  fr: "fra",
  es: "spa",
  de: "deu",
  ru: "rus",
  id: "ind",
  pt: "por",
};
