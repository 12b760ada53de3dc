import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, showMenu } from "@/components/primitives";
import { languagesOf } from "@/features/reading/blockText";
import { readAloud, stopReading } from "@/features/speech/readAloud";
import { useLayout } from "@/hooks/reader/useLayout";
import type { OpenPage } from "@/hooks/reader/useOpenPage";
import { useServices } from "@/hooks/useServices";
import { useActivity } from "@/stores/activityStore";
import type { Side } from "@/stores/settingsStore";

const SIDES: Side[] = ["source", "translation"];

interface ListenButtonProps {
  open: OpenPage | null | undefined;
}

/** Reads the side that is shown, and asks which where both are. */
export function ListenButton({ open }: ListenButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { layout } = useLayout();
  const isSpeaking = useActivity((activity) => activity.speaking !== null);

  // Leaving the page, or the Reader, ends the reading.
  const isFocused = useIsFocused();
  useEffect(() => () => stopReading(services), [services, open?.page.id, isFocused]);

  function listenTo(side: Side): void {
    if (!open) return;
    void readAloud(services, open.page, side, languagesOf(open.document, open.page));
  }

  function listen(): void {
    if (layout !== "sideBySide") return listenTo(layout);
    if (!open?.page.translation) return listenTo("source");
    const entries = SIDES.map((side) => ({
      label: t(`reader.layouts.${side}`),
      onChoose: () => listenTo(side),
    }));
    showMenu(t("reader.listen"), entries);
  }

  if (isSpeaking) {
    return (
      <IconButton
        name="stop-circle"
        tone="accent"
        label={t("reader.stop")}
        onPress={() => stopReading(services)}
      />
    );
  }
  return (
    <IconButton
      name="volume-medium-outline"
      label={t("reader.listen")}
      disabled={!open?.page.hasWords}
      onPress={listen}
    />
  );
}
