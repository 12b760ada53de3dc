import { t } from "i18next";
import { listDocuments } from "@/database/documents";
import { describeFailure, failureInOneLine, inform } from "@/features/prompts";
import { failureCodeOf } from "@/services/failures";
import type { PickedFile } from "@/services/pickers";
import type { Services } from "@/services/services";
import { addFile, addPhotos, titleOf } from "./addToShelf";

/** Runs a picker. Where its permission is denied, explains that and offers the system's settings. */
export async function pickOrExplain<Picked>(
  services: Services,
  pick: () => Promise<Picked[]>,
): Promise<Picked[]> {
  try {
    return await pick();
  } catch (error) {
    if (failureCodeOf(error) !== "permission_denied") throw error;
    const { title, hint } = describeFailure("permission_denied");
    const answers = [{ id: "settings", label: t("import.openSettings") }];
    const question = { title, message: hint, cancelLabel: t("common.cancel"), answers };
    if (await services.dialogs.ask(question)) await services.system.openAppSettings();
    return [];
  }
}

export async function importDocuments(
  services: Services,
  pick: () => Promise<PickedFile[]>,
): Promise<void> {
  for (const file of await pickOrExplain(services, pick)) {
    if (!(await isWanted(services, file))) continue;
    await addFile(services, file).catch((error) =>
      inform(services, file.name, failureInOneLine(failureCodeOf(error))),
    );
  }
}

export async function importPhotos(services: Services): Promise<void> {
  const photos = await pickOrExplain(services, services.pickers.pickPhotos);
  if (photos.length > 0) await addPhotos(services, photos);
}

/** A second copy would have to be paid for again, so one that looks familiar is asked about. */
async function isWanted({ database, dialogs }: Services, file: PickedFile): Promise<boolean> {
  const title = titleOf(file);
  const namesakes = await listDocuments(database, "recent", title);
  if (!namesakes.some((document) => document.sizeBytes === file.size)) return true;

  const answer = await dialogs.ask({
    title: t("import.duplicate.title"),
    message: t("import.duplicate.hint", { title }),
    cancelLabel: t("common.cancel"),
    answers: [{ id: "import", label: t("import.duplicate.action") }],
  });
  return answer !== null;
}
