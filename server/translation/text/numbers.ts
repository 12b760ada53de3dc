import { type Language, LANGUAGES } from "@twinleaf/core/languages";
import { type Range, rangesOf } from "./ranges";

const NUMBER = /\d+([.,]\d+| \d{3}\b)*/g;
/** "1.25 billion" is 12億5000万 in Japanese, so such a number's digits may rightly change. */
const SCALE_AFTER =
  /^ ?((m|bn|k)\b|[mb]il|tril|thousand|mio|mrd|juta|ribu|тыс|млн|млрд|милли|ملي|ألف|ล้าน|[千万萬亿億兆천만억조])/iu;
const SCALE_BEFORE = /[千万萬亿億兆천만억조] ?$/;
/** One or two digits that are part of something: 3月 is "March", and 10:00 pm is "22 h". */
const SHORT_PART_AFTER = /^([\p{L}:]| [\p{sc=Han}\p{sc=Hangul}]| [ap]\.?m\b)/u;
const SHORT_PART_BEFORE = /[\p{L}:]$/u;

/** The numbers whose digits a translation has to keep. */
export function findNumbers(text: string): Range[] {
  return rangesOf(text, NUMBER).filter(({ start, end }) => {
    const [before, after] = [text.substring(start - 2, start), text.slice(end, end + 10)];
    if (SCALE_BEFORE.test(before) || SCALE_AFTER.test(after)) return false;
    const isPart = SHORT_PART_BEFORE.test(before) || SHORT_PART_AFTER.test(after);
    return !(isPart && isShort(text.slice(start, end)));
  });
}

/** Whether the number is there, with any separators: 1,500 may be written 1.500 or 1 500. */
export function holdsNumber(translation: string, number: string, language: Language): boolean {
  const spellsOutSmallNumbers = !["latin", "cyrillic"].includes(LANGUAGES[language].script);
  if (isShort(number) && spellsOutSmallNumbers) return true;

  // Of a date such as 31.12.2020, only the year is sure to stay in digits.
  const wanted = digitsOf(number.replace(/^\d\d?\.\d\d?\.(?=\d{4}$)/, ""));
  const text = withWesternDigits(translation);
  const written = [/\d+([.,٫٬]\d+|\s\d{3}\b)*/g, /\d+([.,]\d+)*/g, /\d+/g].flatMap(
    (pattern) => text.match(pattern) ?? [],
  );
  return written.some((candidate) => digitsOf(candidate) === wanted);
}

function isShort(number: string): boolean {
  return number.length <= 2;
}

/** Round thousands are left off, since 20,000 may be written "20 mil". */
function digitsOf(number: string): string {
  return number.replace(/\D/g, "").replace(/^0+|(000)+$/g, "");
}

/** The Arabic and the Thai digits each start at a multiple of 16. */
function withWesternDigits(text: string): string {
  return text.replace(/[٠-٩๐-๙]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
