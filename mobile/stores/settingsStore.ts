import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Language } from "@twinleaf/core/languages";
import type { Mode } from "@twinleaf/core/units";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { ShelfOrder } from "@/database/documents";

export type UiLanguage = "en" | "zh-Hans";
export type Side = "source" | "translation";
export type Layout = Side | "sideBySide";

export interface Settings {
  onboarded: boolean;
  uiLang: UiLanguage;
  appearance: "system" | "light" | "dark";
  /** Chosen on first launch, before anything can be imported. */
  targetLang: Language;
  defaultMode: Mode;
  autoPrepare: boolean;
  speechRate: number;
  textScale: number;
  narrowLayout: Layout;
  wideLayout: Layout;
  shelfView: "list" | "grid";
  shelfOrder: ShelfOrder;
}

const defaults: Settings = {
  onboarded: false,
  uiLang: getLocales()[0].languageCode === "zh" ? "zh-Hans" : "en",
  appearance: "system",
  targetLang: "en",
  defaultMode: "smart",
  autoPrepare: true,
  speechRate: 1,
  textScale: 1,
  narrowLayout: "translation",
  wideLayout: "sideBySide",
  shelfView: "list",
  shelfOrder: "recent",
};

export const useSettings = create<Settings>()(
  persist(() => defaults, {
    name: "settings",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
