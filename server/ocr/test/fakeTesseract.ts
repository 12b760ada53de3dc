import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";

/** Leaves the test with a PATH of one empty folder, which it returns. */
export async function withoutTesseract() {
  const folder = await mkdtemp(join(tmpdir(), "twinleaf-path-"));
  vi.stubEnv("PATH", folder);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(folder, { recursive: true });
  });
  return folder;
}

/** A `tesseract` that lists the models, and runs the shell command when it is asked to read. */
export async function withFakeTesseract(models: string[], command = "exit 1") {
  const folder = await withoutTesseract();
  const list = `printf '%s\\n' 'List of available languages:' ${models.join(" ")}`;
  const script = `#!/bin/sh\ncd '${folder}'\nif [ "$1" = --list-langs ]; then ${list}; else ${command}; fi`;
  await writeFile(join(folder, "tesseract"), script, { mode: 0o755 });
  return folder;
}
