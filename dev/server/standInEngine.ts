import type { Refusal } from "@twinleaf/core/errors";
import type { Language } from "@twinleaf/core/languages";
import { textLength } from "../../server/language/textLength";
import { isEngineMissing, type TranslationEngine } from "../../server/translation/engine";
import { repeatsItself } from "../../server/translation/text/repetition";
import { isUnspaced } from "../../server/translation/text/scriptLetters";

export const STAND_IN_MARK = "[Stand-in]";

/** "This is sample text that stands where the real translation will be", word by word. */
const FILLER: Record<Language, string> = {
  "zh-Hans": "这里 是 一段 示例 文字 真正 的 译文 将会 显示 在 这个 位置",
  "zh-Hant": "這裡 是 一段 範例 文字 真正 的 譯文 將會 顯示 在 這個 位置",
  en: "this is sample text that stands where the real translation will be",
  ar: "هذا نص تجريبي يظهر في المكان الذي ستكون فيه الترجمة الحقيقية",
  ja: "これは 見本の 文章で 本当の 翻訳は この 場所に 表示 されます",
  ko: "이것은 실제 번역이 들어갈 자리에 놓인 예시 문장 입니다",
  th: "นี่ คือ ข้อความ ตัวอย่าง ที่ อยู่ แทน คำแปล จริง",
  fr: "ceci est un texte qui tient la place de la vraie traduction",
  es: "este es un texto de muestra que ocupa el lugar de la traducción",
  de: "dies ist ein Beispiel das an der Stelle der echten Übersetzung steht",
  ru: "это пример текста на месте которого будет настоящий перевод",
  id: "ini adalah contoh teks yang menggantikan terjemahan untuk sementara",
  pt: "este é um texto de exemplo que fica no lugar da tradução",
};

/** A run of words. It stops at the tokens and anchors, which a real engine copies too. */
const WORDS = /(ZX\d+|\[\^[^\]]+\])|(?:(?!ZX\d)[\p{L}\p{M}]|[ '’-](?=\p{L})(?!ZX\d))+/gu;

/** Needs no model: it puts filler in the target language in the place of the words. */
export function createStandInEngine(): TranslationEngine {
  return {
    reads: "blocks",
    isAvailable: async () => true,
    translate: async ({ texts, targetLang }) =>
      texts.map((text) => `${STAND_IN_MARK} ${fillerFor(text, targetLang)}`),
    close: async () => {},
  };
}

/** The real engine where it can be had, and the stand-in where not. Each reason is told once. */
export function withStandIn(
  engine: TranslationEngine,
  onMissing: (reason: Refusal) => void,
): TranslationEngine {
  const standIn = createStandInEngine();
  const reasonsTold = new Set<string>();
  return {
    ...engine,
    isAvailable: standIn.isAvailable,
    translate: (job) =>
      engine.translate(job).catch((error: unknown) => {
        if (!isEngineMissing(error)) throw error;
        if (!reasonsTold.has(error.message)) onMissing(error);
        reasonsTold.add(error.message);
        return standIn.translate(job);
      }),
  };
}

/** Filler as long as the text, with its numbers and punctuation; the same for the same text. */
export function fillerFor(text: string, language: Language, seed = text.length + 1): string {
  const words = FILLER[language].split(" ");
  const wordLength = textLength(FILLER[language]) / words.length;
  let index = 0;
  const nextWord = (): string => {
    seed = (seed * 48_271) % 2_147_483_647;
    index = (index + 1 + (seed % (words.length - 1))) % words.length;
    return words[index];
  };

  const filled = text.replace(WORDS, (run: string, copied?: string) => {
    if (copied) return copied;
    const filler = Array.from({ length: Math.ceil(textLength(run) / wordLength) }, nextWord);
    return isUnspaced(language) ? filler.join("") : run.replace(/\S.*/, filler.join(" "));
  });
  // Words drawn at random may happen to look like an engine that loops.
  return repeatsItself(filled) && !repeatsItself(text) ? fillerFor(text, language, seed) : filled;
}
