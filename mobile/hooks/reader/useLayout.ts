import { useWindowDimensions } from "react-native";
import { changeSettings, type Layout, useSettings } from "@/stores/settingsStore";

const TWO_COLUMNS_FROM_WIDTH = 700;
const TABLET_SHORT_SIDE = 600;

interface LayoutChoice {
  layout: Layout;
  chooseLayout: (layout: Layout) => void;
  /** Without it, side-by-side stacks each paragraph over its translation. */
  hasRoomForTwoColumns: boolean;
}

/** A tablet on its side remembers a layout of its own. */
export function useLayout(): LayoutChoice {
  const { width, height } = useWindowDimensions();
  const setting = width > height && height >= TABLET_SHORT_SIDE ? "wideLayout" : "narrowLayout";
  return {
    layout: useSettings((settings) => settings[setting]),
    chooseLayout: (layout) => changeSettings({ [setting]: layout }),
    hasRoomForTwoColumns: width >= TWO_COLUMNS_FROM_WIDTH,
  };
}
