import { codePoint } from "dingbat-to-unicode";

/** Word files a symbol font's characters from this code upwards. */
const SYMBOL_FONT_START = 0xf000;

/** What a code of Symbol, Wingdings or Webdings stands for. */
export function symbolCharacter(font: string, code: number): string {
  return codePoint(font, code % SYMBOL_FONT_START)?.string ?? String.fromCharCode(code);
}

export function withoutSymbolCodes(text: string, font: string): string {
  return text.replace(/[\uf020-\uf0ff]/g, (code) => symbolCharacter(font, code.charCodeAt(0)));
}
