import { type Mode, MODES, UNITS_A_PAGE } from "@twinleaf/core/units";
import { t } from "i18next";
import type { ReactElement } from "react";
import { CardRow, type IconName, Menu } from "@/components/primitives";
import { useFreshEntitlement } from "@/hooks/useFreshEntitlement";
import { openSheet } from "@/stores/overlayStore";

export const MODE_ICONS: Record<Mode, IconName> = {
  smart: "flash-outline",
  advanced: "layers-outline",
  visual: "eye-outline",
};

interface ModeChoice {
  chosen: Mode;
  onChoose: (mode: Mode) => unknown;
}

export function showModeMenu(chosen: Mode, onChoose: ModeChoice["onChoose"]): void {
  const content = <ModeMenu chosen={chosen} onChoose={onChoose} />;
  openSheet({ title: t("modes.title"), closesWith: "cancel", content });
}

function ModeMenu({ chosen, onChoose }: ModeChoice): ReactElement {
  const { capabilities } = useFreshEntitlement();
  const entries = MODES.map((mode) => {
    const units = t("counts.units", { count: UNITS_A_PAGE[mode] });
    // Until the server has been asked, every mode is on offer.
    const isOffered = capabilities?.modes.includes(mode) ?? true;
    return {
      icon: MODE_ICONS[mode],
      label: t(`modes.${mode}.title`),
      hint: t(`modes.${mode}.hint`),
      value: isOffered ? t("modes.price", { units }) : t("modes.unavailable"),
      disabled: !isOffered,
      isChosen: mode === chosen,
      onChoose: () => onChoose(mode),
    };
  });
  return <Menu entries={entries} />;
}

export function ModeRow({ label, chosen, onChoose }: ModeChoice & { label: string }): ReactElement {
  return (
    <CardRow
      icon={MODE_ICONS[chosen]}
      label={label}
      value={t(`modes.${chosen}.title`)}
      onPress={() => showModeMenu(chosen, onChoose)}
    />
  );
}
