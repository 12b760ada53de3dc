import { t } from "i18next";
import { type EditTarget, storeDraft, storeEdit } from "@/database/edits";
import type { BlockTranslation } from "@/database/translations";
import { confirmDiscard } from "@/features/prompts";
import type { Services } from "@/services/services";
import { showToast } from "@/stores/overlayStore";

export async function saveEdit(
  { database }: Services,
  target: EditTarget,
  { machineText }: BlockTranslation,
  typed: string,
): Promise<void> {
  const text = typed.trim();
  await storeEdit(database, target, text === machineText ? null : text);
  await storeDraft(database, target, null);
}

export async function restoreOriginal(
  { database }: Services,
  target: EditTarget,
  { editedText }: BlockTranslation,
): Promise<void> {
  await storeEdit(database, target, null);
  showToast(t("reader.edit.restored"), () => storeEdit(database, target, editedText));
}

/** True if the reader agreed to lose the typing. */
export async function discardDraft(services: Services, target: EditTarget): Promise<boolean> {
  const isConfirmed = await confirmDiscard(services);
  if (isConfirmed) await storeDraft(services.database, target, null);
  return isConfirmed;
}
