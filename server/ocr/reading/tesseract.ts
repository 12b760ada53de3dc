import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { Refusal } from "@twinleaf/core/errors";
import type { GreyImage } from "../pixels/greyImage";
import { parseReadings, type Reading } from "./readings";
import { toTiff } from "./tiff";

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

/**
 * Reads images of single lines in one Tesseract process, which the signal ends. They go through a
 * pipe, so that not even a crash leaves a reader's page on the disk.
 */
export async function runTesseract(
  strips: GreyImage[],
  model: string,
  signal: AbortSignal,
): Promise<Reading[]> {
  const running = run("tesseract", ["stdin", "stdout", "-l", model, ...OPTIONS, "txt", "tsv"], {
    // Its own threads make it many times slower once the cores are busy.
    env: { ...process.env, OMP_THREAD_LIMIT: "1" },
    maxBuffer: Infinity,
    signal,
  });
  // A process that stops early breaks the pipe, and its exit reports the failure.
  running.child.stdin?.on("error", () => {}).end(toTiff(strips));
  const { stdout } = await running.catch((error: NodeJS.ErrnoException) => {
    signal.throwIfAborted();
    throw new Refusal("engine_failed", `Tesseract failed (${error.code}).`);
  });
  return parseReadings(stdout, strips.length);
}
