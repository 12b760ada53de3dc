import { MAX_FILE_MEGABYTES, MAX_PAGES } from "@twinleaf/core/limits";
import { t } from "i18next";
import { type FailureCode, failureCodeOf } from "@/services/failures";
import type { Services } from "@/services/services";
import { showToast } from "@/stores/overlayStore";

const LIMITS = { fileSize: MAX_FILE_MEGABYTES, pages: MAX_PAGES };

export function describeFailure(code: FailureCode): { title: string; hint: string } {
  return { title: t(`failures.${code}.title`), hint: t(`failures.${code}.hint`, LIMITS) };
}

export function failureInOneLine(code: FailureCode): string {
  return t("common.titleAndHint", describeFailure(code));
}

/** The end of the line for an action that failed, so that none fails silently. */
export function reportFailure(error: unknown): void {
  const code = failureCodeOf(error);
  if (code === "unexpected") console.error(error);
  showToast(failureInOneLine(code));
}

export async function inform({ dialogs }: Services, title: string, message: string): Promise<void> {
  await dialogs.ask({ title, message, cancelLabel: t("common.ok"), answers: [] });
}

export async function confirmLoss(
  { dialogs }: Services,
  { title, message, action }: { title: string; message: string; action: string },
): Promise<boolean> {
  const answers = [{ id: "confirm", label: action, isDestructive: true }];
  return (await dialogs.ask({ title, message, cancelLabel: t("common.cancel"), answers })) !== null;
}

export function confirmDiscard(services: Services): Promise<boolean> {
  return confirmLoss(services, {
    title: t("common.discard.title"),
    message: t("common.discard.hint"),
    action: t("common.discard.action"),
  });
}
