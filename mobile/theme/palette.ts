import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from "./tokens/colors";

export const PaletteContext = createContext(DAY_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet once for each palette, and gives the hook that picks the right one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const day = StyleSheet.create(describe(DAY_PALETTE));
  const night = StyleSheet.create(describe(NIGHT_PALETTE));
  return function useStyles() {
    return usePalette() === NIGHT_PALETTE ? night : day;
  };
}
