import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { format } from "date-fns/format";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { enUS } from "date-fns/locale/en-US";
import { zhCN } from "date-fns/locale/zh-CN";
import { t } from "i18next";
import { type UiLanguage, useSettings } from "@/stores/settingsStore";

const DATE_LOCALES = { en: enUS, "zh-Hans": zhCN };
const KILOBYTE = 1024;
const MINUTE_MS = 60_000;

const uiLanguage = (): UiLanguage => useSettings.getState().uiLang;

export function formatDate(date: number | string): string {
  return format(date, "PP", { locale: DATE_LOCALES[uiLanguage()] });
}

export function formatDateAndTime(date: number): string {
  return format(date, "PPp", { locale: DATE_LOCALES[uiLanguage()] });
}

export function formatTimeAgo(date: number): string {
  if (Date.now() - date < MINUTE_MS) return t("common.justNow");
  return formatDistanceToNowStrict(date, { addSuffix: true, locale: DATE_LOCALES[uiLanguage()] });
}

export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

export function languageName(language: Language): string {
  return LANGUAGES[language].names[uiLanguage()];
}

export function languagePairName(pair: { sourceLang: Language; targetLang: Language }): string {
  return `${languageName(pair.sourceLang)} → ${languageName(pair.targetLang)}`;
}

export function joinWithDots(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
