import type { Language } from "@twinleaf/core/languages";
import { t } from "i18next";
import { changeEveryTargetLanguage, listDocuments } from "@/database/documents";
import { languageName } from "@/i18n/formats";
import type { Services } from "@/services/services";
import { changeSettings } from "@/stores/settingsStore";

/** Each document has a target language of its own, so those on the shelf follow only if asked to. */
export async function changeDefaultLanguage(
  { database, dialogs }: Services,
  targetLang: Language,
): Promise<void> {
  changeSettings({ targetLang });
  const documents = await listDocuments(database);
  if (documents.every((document) => document.targetLang === targetLang)) return;

  const answer = await dialogs.ask({
    title: t("settings.applyLanguage.title"),
    message: t("settings.applyLanguage.hint", { language: languageName(targetLang) }),
    cancelLabel: t("settings.applyLanguage.new"),
    answers: [{ id: "all", label: t("settings.applyLanguage.all") }],
  });
  if (answer) await changeEveryTargetLanguage(database, targetLang);
}
