import { loadAsync as loadFonts } from "expo-font";
import { loadStrings } from "@/i18n";
import { useEntitlement } from "@/stores/entitlementStore";
import { useSettings } from "@/stores/settingsStore";
import { FONT_FILES } from "@/theme";

/** All that the first screen needs. None of it waits for the network. */
export async function startUp(): Promise<void> {
  await Promise.all([
    useSettings.persist.rehydrate(),
    useEntitlement.persist.rehydrate(),
    loadFonts(FONT_FILES),
  ]);
  await loadStrings(useSettings.getState().uiLang);
}
