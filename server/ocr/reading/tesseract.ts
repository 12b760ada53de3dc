import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { Refusal } from "@twinleaf/core/errors";
import type { GreyImage } from "../pixels/greyImage";
import { parseReadings, type Reading } from "./readings";

const run = promisify(execFile);

const OPTIONS = [
  // Each image is one line, so Tesseract's own page analysis is left out.
  ["--psm", "13"],
  ["-c", "tessedit_do_invert=0"],
  // Without this, the text has a space after each Chinese, Korean or Thai character.
  ["-c", "preserve_interword_spaces=1"],
].flat();

/** None where Tesseract itself is missing. */
export async function installedModels(): Promise<string[]> {
  const { stdout } = await run("tesseract", ["--list-langs"]).catch(() => ({ stdout: "" }));
  return stdout.trim().split(/\r?\n/).slice(1);
}

/** Reads images of single lines in one Tesseract process, which the signal ends. */
export async function runTesseract(
  strips: GreyImage[],
  model: string,
  signal: AbortSignal,
): Promise<Reading[]> {
  // Tesseract takes several images only as a list of files.
  const folder = await mkdtemp(join(tmpdir(), "twinleaf-ocr-"));
  const [list, output] = [join(folder, "list"), join(folder, "output")];
  try {
    const paths = strips.map((_, at) => join(folder, `${at}.pgm`));
    for (const [at, strip] of strips.entries()) await writeFile(paths[at], asPgm(strip));
    await writeFile(list, paths.join("\n"));
    await run("tesseract", [list, output, "-l", model, ...OPTIONS, "txt", "tsv"], {
      // Its own threads make it many times slower once the cores are busy.
      env: { ...process.env, OMP_THREAD_LIMIT: "1" },
      signal,
    });
    return parseReadings(
      await readFile(`${output}.txt`, "utf8"),
      await readFile(`${output}.tsv`, "utf8"),
      strips.length,
    );
  } catch (error) {
    signal.throwIfAborted();
    throw new Refusal(
      "engine_failed",
      `Tesseract failed (${(error as NodeJS.ErrnoException).code}).`,
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function asPgm({ pixels, width, height }: GreyImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
