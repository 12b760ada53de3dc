import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { LANGUAGE_CODES } from "@twinleaf/core/languages";
import { toUprightJpeg } from "../images/uprightJpeg";
import type { OcrEngine } from "./ocrEngine";
import { MODEL_OF_LANGUAGE } from "./tesseractModels";

const run = promisify(execFile);
const MAX_SIDE = 3500;

export async function createTesseractEngine(): Promise<OcrEngine> {
  const { stdout } = await run("tesseract", ["--list-langs"]).catch(() => ({ stdout: "" }));
  const models = stdout.split("\n");
  return {
    languages: LANGUAGE_CODES.filter((language) => models.includes(MODEL_OF_LANGUAGE[language])),
    async recognize({ image, sourceLang, signal }) {
      const page = await toUprightJpeg(image, MAX_SIDE);
      const language = sourceLang ?? "en";
      const env = { ...process.env, OMP_THREAD_LIMIT: "1" };
      const reading = run("tesseract", ["-", "-", "-l", MODEL_OF_LANGUAGE[language]], {
        env,
        signal,
      });
      reading.child.stdin?.end(page);
      const paragraphs = (await reading).stdout.split("\n\n").filter((text) => text.trim());
      const blocks = paragraphs.map((text, order) => ({
        id: `b${order}`,
        kind: "paragraph" as const,
        order,
        sourceText: text.replaceAll("\n", " ").trim(),
      }));
      return { blocks, sourceLang: language };
    },
    close: async () => {},
  };
}
