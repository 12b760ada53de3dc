import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const ROOT = join(import.meta.dirname, "../..");
export const PRODUCTION_ENTRY = join(ROOT, "server/main.ts");
/** The real server with a stand-in translation engine, which takes ENGINE_DELAY_MS a page. */
export const STAND_IN_ENTRY = join(ROOT, "server/test/standInEntry.ts");

export type GivenSettings = Record<string, string | number>;

/** Starts an entry as a process of its own, and waits until it listens. */
export async function spawnServer(
  entry: string,
  settings: GivenSettings,
  nodeOptions: string[] = [],
) {
  const child = spawn(process.execPath, ["--import", "tsx", ...nodeOptions, entry], {
    cwd: ROOT,
    env: { ...process.env, ...settings } as NodeJS.ProcessEnv,
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  const closed = once(child, "close");
  let output = "";
  child.stdout?.on("data", (chunk) => (output += chunk));
  child.stderr?.on("data", (chunk) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    closed.then(() => reject(new Error(`The server stopped: ${output}`)));
    child.stdout?.on("data", function findAddress() {
      const address = output.match(/server is listening at (\S+)\n/)?.[1];
      if (!address) return;
      child.stdout?.off("data", findAddress);
      resolve(address);
    });
  });

  return {
    url,
    child,
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
