import { z } from "zod";

export type Script = "latin" | "cyrillic" | "arabic" | "thai" | "hangul" | "han" | "japanese";

interface LanguageFacts {
  ownName: string;
  /** The name in each interface language. Hermes has no `Intl.DisplayNames`. */
  names: { en: string; "zh-Hans": string };
  script: Script;
  /** The tag with a region, which voices and Word's proofing tools go by. */
  locale: string;
}

function language(
  ownName: string,
  english: string,
  chinese: string,
  script: Script,
  locale: string,
): LanguageFacts {
  return { ownName, names: { en: english, "zh-Hans": chinese }, script, locale };
}

export const LANGUAGES = {
  "zh-Hans": language("简体中文", "Simplified Chinese", "简体中文", "han", "zh-CN"),
  "zh-Hant": language("繁體中文", "Traditional Chinese", "繁体中文", "han", "zh-TW"),
  en: language("English", "English", "英语", "latin", "en-US"),
  ar: language("العربية", "Arabic", "阿拉伯语", "arabic", "ar-SA"),
  ja: language("日本語", "Japanese", "日语", "japanese", "ja-JP"),
  ko: language("한국어", "Korean", "韩语", "hangul", "ko-KR"),
  th: language("ไทย", "Thai", "泰语", "thai", "th-TH"),
  fr: language("Français", "French", "法语", "latin", "fr-FR"),
  es: language("Español", "Spanish", "西班牙语", "latin", "es-ES"),
  de: language("Deutsch", "German", "德语", "latin", "de-DE"),
  ru: language("Русский", "Russian", "俄语", "cyrillic", "ru-RU"),
  id: language("Bahasa Indonesia", "Indonesian", "印尼语", "latin", "id-ID"),
  pt: language("Português", "Portuguese", "葡萄牙语", "latin", "pt-BR"),
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const languageSchema = z.enum(LANGUAGE_CODES);
