import { t } from "i18next";
import { confirmLoss } from "@/features/prompts";
import type { Services } from "@/services/services";
import { showToast } from "@/stores/overlayStore";

export async function askToDeleteServerData(services: Services): Promise<void> {
  const isConfirmed = await confirmLoss(services, {
    title: t("settings.deleteData.title"),
    message: t("settings.deleteData.hint"),
    action: t("common.delete"),
  });
  if (!isConfirmed) return;
  await services.backend.deleteAccountData();
  showToast(t("settings.deleteData.done"));
}
