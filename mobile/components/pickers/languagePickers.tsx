import { type Language, LANGUAGE_CODES, LANGUAGES } from "@twinleaf/core/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardRow, type IconName, showMenu } from "@/components/primitives";
import { languageName } from "@/i18n/formats";
import { changeSettings, type UiLanguage, useSettings } from "@/stores/settingsStore";

const UI_LANGUAGES: UiLanguage[] = ["en", "zh-Hans"];

interface LanguageRowProps {
  icon: IconName;
  label: string;
  chosen: Language | null;
  /** Shown while none is chosen. */
  placeholder?: string;
  onChoose: (language: Language) => unknown;
}

function showLanguageMenu(
  title: string,
  chosen: Language | null,
  onChoose: (language: Language) => unknown,
): void {
  const entries = LANGUAGE_CODES.map((language) => ({
    label: LANGUAGES[language].ownName,
    value: languageName(language),
    isChosen: language === chosen,
    onChoose: () => onChoose(language),
  }));
  showMenu(title, entries);
}

export function LanguageRow({
  icon,
  label,
  chosen,
  placeholder,
  onChoose,
}: LanguageRowProps): ReactElement {
  return (
    <CardRow
      icon={icon}
      label={label}
      value={chosen ? LANGUAGES[chosen].ownName : placeholder}
      onPress={() => showLanguageMenu(label, chosen, onChoose)}
    />
  );
}

export function InterfaceLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.uiLang);
  const entries = UI_LANGUAGES.map((uiLang) => ({
    label: LANGUAGES[uiLang].ownName,
    isChosen: uiLang === chosen,
    onChoose: () => changeSettings({ uiLang }),
  }));
  return (
    <CardRow
      icon="globe-outline"
      label={t("settings.uiLang")}
      value={LANGUAGES[chosen].ownName}
      onPress={() => showMenu(t("settings.uiLang"), entries)}
    />
  );
}
