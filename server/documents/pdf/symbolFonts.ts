// Fonts that put symbols where letters belong, and seldom tell PDFium what they are.

const DINGBATS = /dings|dingbat|(typographic|iconic)symbols/i;
const TEX_LARGE_SYMBOLS = /^(CM|MT)EX|MathExtension|^[tp]xex/;
const TEX_SYMBOLS = /^CMB?SY|MathSymbols|^[tp]xsy$/;

/** Gives the character that the page shows for the one that the file names. */
export type SymbolReader = (character: string) => string;

function reading(named: string, shown: string): SymbolReader {
  return (character) => shown[named.indexOf(character)] ?? character;
}

export function symbolReaderOf(fontName: string): SymbolReader | undefined {
  if (DINGBATS.test(fontName)) return (character) => (character <= "ÿ" ? "•" : character);
  if (hangsFromOrigin(fontName)) return reading("PXQYRZS[T\\pqrs", "∑∑∏∏∫∫⋃⋃⋂⋂√√√√");
  return TEX_SYMBOLS.test(fontName) ? reading("hik06", "⟨⟩‖′/") : undefined;
}

/** TeX's sums, integrals and tall brackets hang down from their origin, far above the baseline. */
export function hangsFromOrigin(fontName: string): boolean {
  return TEX_LARGE_SYMBOLS.test(fontName);
}
