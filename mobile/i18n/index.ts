// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { use as addPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import type { UiLanguage } from "@/stores/settingsStore";
import en from "./en.json";
import zhHans from "./zh-Hans.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function loadStrings(language: UiLanguage): Promise<void> {
  await addPlugin(initReactI18next).init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, "zh-Hans": { translation: zhHans } },
    interpolation: { escapeValue: false },
  });
}
