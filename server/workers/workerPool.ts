import { Refusal } from "@twinleaf/core/errors";
import { Piscina } from "piscina";
import type { TaskCall, TaskOutcome } from "./runTask";

type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

const MAX_WAITING_TASKS = 100;
const RETRY_AFTER_SECONDS = 5;

/** A worker's module: each export is a task that takes one cloneable argument. */
type TaskModule = Record<string, (input: never) => unknown>;

export interface WorkerPool<Tasks extends TaskModule> {
  /** Aborting a running task ends its thread, so a task that hangs or crashes fails alone. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

function refusalFor(abortReason: Error | undefined): Refusal | null {
  if (abortReason instanceof Refusal) return abortReason;
  if (abortReason?.name !== "TimeoutError") return null;
  return new Refusal("timeout", "The task was aborted for taking too long.");
}

export function createWorkerPool<Tasks extends TaskModule>(
  taskModule: URL,
  { maxQueue = MAX_WAITING_TASKS, ...options }: PoolOptions & { maxQueue?: number },
): WorkerPool<Tasks> {
  const pool = new Piscina<TaskCall, TaskOutcome>({
    filename: new URL("./runTask.ts", import.meta.url).href,
    execArgv: ["--import", new URL("./registerTypeScript.js", import.meta.url).href],
    ...options,
  });
  // A thread that dies between tasks is replaced; unheard, its error would end the process.
  pool.on("error", (error: Error) => console.error(`A worker stopped: ${error.name}`));

  return {
    async run(name, input, signal) {
      if (pool.queueSize >= maxQueue) {
        throw new Refusal("engine_busy", "Too much work is waiting.", RETRY_AFTER_SECONDS);
      }
      const call = { moduleUrl: taskModule.href, name, input };
      const outcome = await pool.run(call, { signal }).catch((error: unknown) => {
        throw refusalFor(signal?.reason) ?? error;
      });
      if ("refusal" in outcome) throw new Refusal(outcome.refusal.error, outcome.refusal.message);
      return outcome.result as never;
    },
    close: () => pool.destroy(),
  };
}
