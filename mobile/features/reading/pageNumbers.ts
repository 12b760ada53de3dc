import type { PageRange } from "@/database/pages";

export type TypedRange = Record<keyof PageRange, string>;

/** The index of the page whose number was typed, or null where the document has no such page. */
export function typedPageIndex(typed: string, pageCount: number): number | null {
  // Chinese and Japanese keyboards can type full-width digits.
  const digits = typed.normalize("NFKC").trim();
  const number = /^\d+$/.test(digits) ? Number(digits) : 0;
  return number >= 1 && number <= pageCount ? number - 1 : null;
}

export function typedRange(typed: TypedRange, pageCount: number): PageRange | null {
  const from = typedPageIndex(typed.from, pageCount);
  const to = typedPageIndex(typed.to, pageCount);
  return from !== null && to !== null && from <= to ? { from, to } : null;
}
