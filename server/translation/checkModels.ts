import { Refusal } from "@twinleaf/core/errors";
import { type Language, LANGUAGE_CODES } from "@twinleaf/core/languages";
import type { TranslationEngine } from "./engine";
import { findFault, type LanguagePair } from "./guards";

export const SAMPLE_SENTENCES: Record<Language, string> = {
  "zh-Hans": "这个图书馆星期一开门，学生们会来这里读书。",
  "zh-Hant": "這個圖書館星期一開門，學生們會來這裡讀書。",
  en: "The library opens on Monday, and the students come there to read.",
  ar: "تفتح المكتبة يوم الاثنين، ويأتي الطلاب إليها للقراءة.",
  ja: "図書館は月曜日に開き、学生たちが本を読みに来ます。",
  ko: "도서관은 월요일에 문을 열고, 학생들은 책을 읽으러 옵니다.",
  th: "ห้องสมุดเปิดวันจันทร์ และนักเรียนมาอ่านหนังสือที่นั่น",
  fr: "La bibliothèque ouvre le lundi, et les étudiants y viennent pour lire.",
  es: "La biblioteca abre el lunes y los estudiantes van allí a leer.",
  de: "Die Bibliothek öffnet am Montag, und die Studenten kommen zum Lesen.",
  ru: "Библиотека открывается в понедельник, и студенты приходят туда читать.",
  id: "Perpustakaan itu buka pada hari Senin, dan para siswa datang untuk membaca.",
  pt: "A biblioteca abre na segunda-feira, e os estudantes vão até lá para ler.",
};

/** One pair for each model: every other pair goes through English. */
export const MODEL_PAIRS: LanguagePair[] = LANGUAGE_CODES.filter((code) => code !== "en").flatMap(
  (code) => [
    { sourceLang: "en", targetLang: code },
    { sourceLang: code, targetLang: "en" },
  ],
);

export interface ModelCheck {
  works: boolean;
  /** The sample's translation, or what went wrong. */
  detail: string;
}

/** Waits for the pair's model to download, and tries it on a sentence. */
export async function checkModel(
  engine: TranslationEngine,
  pair: LanguagePair,
): Promise<ModelCheck> {
  const sample = SAMPLE_SENTENCES[pair.sourceLang];
  const { signal } = new AbortController();
  const job = { ...pair, texts: [sample], context: [], terms: [], isAhead: false, signal };
  try {
    const [reply] = await engine.translate(job);
    const fault = findFault(sample, reply, pair);
    return { works: !fault, detail: fault ? `The reply was ${fault}: ${reply}` : reply };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The engine has already waited a while before it says so.
    if (error.code === "engine_preparing") return checkModel(engine, pair);
    return { works: false, detail: error.message };
  }
}
