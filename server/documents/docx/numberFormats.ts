type Format = (value: number) => string;

/** Larger numbers are written in digits, whatever their format. */
const MAX_SPELLED_NUMBER = 3999;

const ROMAN_NUMERALS = ["m", "cm", "d", "cd", "c", "xc", "l", "xl", "x", "ix", "v", "iv", "i"];
const ROMAN_VALUES = [1000, 900, 500, 400, 100, 90, 50, 40, 10, 9, 5, 4, 1];

function roman(value: number): string {
  const largest = ROMAN_VALUES.findIndex((each) => each <= value);
  return largest < 0 ? "" : ROMAN_NUMERALS[largest] + roman(value - ROMAN_VALUES[largest]);
}

/** After the last letter, Word doubles them: z, aa, bb. */
function letters(alphabet: string): Format {
  return (value) =>
    alphabet[(value - 1) % alphabet.length].repeat(Math.ceil(value / alphabet.length));
}

function symbols(series: string): Format {
  return (value) => series[value - 1] ?? String(value);
}

function digits(zeroToNine: string): Format {
  return (value) => String(value).replace(/\d/g, (digit) => zeroToNine[Number(digit)]);
}

/** Each digit is followed by the word for its place: 105 is 一百零五. */
function counting(zeroToNine: string, tensToThousands: string): Format {
  return (value) =>
    [...digits(zeroToNine)(value)]
      .reverse()
      .map((digit, place) => (digit === "零" ? digit : digit + (tensToThousands[place - 1] ?? "")))
      .reverse()
      .join("")
      .replace(/零+/g, "零")
      .replace(/^一(?=十)|零$/g, "");
}

function capitals(format: Format): Format {
  return (value) => format(value).toUpperCase();
}

const latin = letters("abcdefghijklmnopqrstuvwxyz");
const russian = letters("абвгдежзиклмнопрстуфхцчшщыэюя");
const chinese = counting("零一二三四五六七八九", "十百千");

const FORMATS = new Map<string | undefined, Format>([
  ["none", () => ""],
  ["decimalZero", (value) => String(value).padStart(2, "0")],
  ["lowerLetter", latin],
  ["upperLetter", capitals(latin)],
  ["lowerRoman", roman],
  ["upperRoman", capitals(roman)],
  ["russianLower", russian],
  ["russianUpper", capitals(russian)],
  ["chicago", letters("*†‡§")],
  ["chineseCounting", chinese],
  ["chineseCountingThousand", chinese],
  ["taiwaneseCounting", chinese],
  ["taiwaneseCountingThousand", chinese],
  ["japaneseCounting", (value) => chinese(value).replace(/一(?=[十百千])|零/g, "")],
  ["chineseLegalSimplified", counting("零壹贰叁肆伍陆柒捌玖", "拾佰仟")],
  ["ideographLegalTraditional", counting("零壹貳參肆伍陸柒捌玖", "拾佰仟")],
  ["ideographDigital", digits("〇一二三四五六七八九")],
  ["ideographTraditional", symbols("甲乙丙丁戊己庚辛壬癸")],
  ["decimalEnclosedCircle", symbols("①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳")],
  ["decimalEnclosedCircleChinese", symbols("①②③④⑤⑥⑦⑧⑨⑩")],
  ["decimalFullWidth", digits("０１２３４５６７８９")],
  ["aiueoFullWidth", symbols("アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホ")],
  ["irohaFullWidth", symbols("イロハニホヘトチリヌルヲワカヨタレソツネナラムウヰノオクヤマ")],
  ["ganada", symbols("가나다라마바사아자차카타파하")],
  ["chosung", symbols("ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ")],
  ["thaiNumbers", digits("๐๑๒๓๔๕๖๗๘๙")],
  ["thaiLetters", letters("กขคงจฉชซฌญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรลวศษสหฬอฮ")],
  ["arabicAlpha", letters("أبتثجحخدذرزسشصضطظعغفقكلمنهوي")],
  ["arabicAbjad", letters("أبجدهوزحطيكلمنسعفصقرشتثخذضظغ")],
]);

/** Writes a number in one of Word's formats, or in digits where the format is unknown. */
export function formatNumber(value: number, formatName: string | undefined): string {
  const format = FORMATS.get(formatName);
  return format && value >= 1 && value <= MAX_SPELLED_NUMBER ? format(value) : String(value);
}
