import { readdir } from "node:fs/promises";
import { onTestFinished, vi } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./testServer";

/** A server for one test, and a new account on it. */
export async function serverForTest(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return { server, client: await server.signUp() };
}

/** Sets `Date` for the rest of the test. Timers keep running as they do. */
export function setClock(time: string | Date): void {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

/** Waits, as long as a busy machine may need, until `check` no longer throws. */
export function eventually<Result>(check: () => Promise<Result> | Result): Promise<Result> {
  return vi.waitFor(check, { timeout: 40_000 });
}

export function storedFiles(server: TestServer): Promise<string[]> {
  return readdir(server.settings.FILES_DIR);
}
