import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, type IconName } from "@/components/primitives";
import { describeFailure } from "@/features/prompts";
import { isReady, type PageStatus } from "@/features/translating/pageStatus";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { usePageOrders } from "@/hooks/reader/usePageOrders";
import { joinWithDots } from "@/i18n/formats";

const ICONS: Record<PageStatus["state"], IconName> = {
  notTranslated: "ellipse-outline",
  recognizing: "scan-outline",
  translating: "sync-outline",
  preparingEngine: "hourglass-outline",
  ready: "checkmark-circle",
  edited: "pencil",
  nothingToTranslate: "remove-circle-outline",
  sameLanguage: "alert-circle-outline",
  unknownLanguage: "help-circle-outline",
  offline: "cloud-offline-outline",
  failed: "refresh",
};

interface StatusChipProps {
  open: OpenPage;
}

export function StatusChip({ open }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const orders = usePageOrders();
  const { status } = open;

  if (status.state === "failed") {
    const label = joinWithDots(describeFailure(status.failure).title, t("common.retry"));
    return (
      <Chip icon={ICONS.failed} tone="danger" label={label} onPress={() => orders.retry(open)} />
    );
  }

  const label = t(`reader.status.${status.state}`);
  return (
    <Chip
      icon={ICONS[status.state]}
      tone={isReady(status) ? "accent" : "secondary"}
      label={label}
      spokenLabel={t("reader.pageStatus", { status: label })}
    />
  );
}
