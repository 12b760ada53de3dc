const NUMBER = String.raw`(\p{Nd}{1,4}|(?=[ivxl])l?x{0,3}(ix|iv|v?i{0,3}))`;
const PAGE_NUMBER = new RegExp(
  String.raw`^[-–—[(|\s]*((page|seite|página|стр\.?|halaman|หน้า|صفحة|第)\s*)?${NUMBER}(\s*(/|of|von|de|sur|из)\s*\d+)?[-–—\])|\s页頁]*$`,
  "iu",
);
const NOT_A_YEAR = String.raw`(?!(19|20)\d\d)`;
const NUMBER_AT_AN_END = new RegExp(
  String.raw`^${NOT_A_YEAR}${NUMBER}\s|\s${NOT_A_YEAR}${NUMBER}(/\d+)?$`,
  "iu",
);

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}

export function hasPageNumber(text: string): boolean {
  return isPageNumber(text) || NUMBER_AT_AN_END.test(text);
}

/** What stays the same in a running title from page to page. */
export function wordingOf({ text }: { text: string }): string {
  return text.replace(/\d+/g, "");
}
