import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, ProgressBar } from "@/components/primitives";
import type { ShelfDocument } from "@/database/documents";
import { describeFailure } from "@/features/prompts";
import { formatPercent } from "@/i18n/formats";
import { useActivity } from "@/stores/activityStore";

interface ImportProgressProps {
  document: ShelfDocument;
}

/** How far an unfinished import has come, or why it stopped. */
export function ImportProgress({ document }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useActivity((activity) => activity.isOnline);
  const uploaded = useActivity((activity) => activity.uploads[document.id] ?? 0);
  const { failure, storedPageCount: done, pageCount: total } = document;

  if (failure) {
    const { title, hint } = describeFailure(failure);
    return (
      <>
        <AppText variant="label" tone="danger">
          {title}
        </AppText>
        <AppText variant="hint" tone="secondary">
          {hint}
        </AppText>
      </>
    );
  }

  const step = document.serverDocId
    ? { label: t("import.extracting", { done, total }), share: done / total }
    : { label: t("import.uploading", { percent: formatPercent(uploaded) }), share: uploaded };
  return (
    <>
      <AppText variant="hint" tone="secondary">
        {isOnline ? step.label : t("import.queued")}
      </AppText>
      <ProgressBar share={step.share} />
    </>
  );
}
