import { type ErrorReply, Refusal } from "@twinleaf/core/errors";

export interface TaskCall {
  moduleUrl: string;
  name: string;
  input: unknown;
}

/** An error loses its class and fields between threads, so a refusal travels as data. */
export type TaskOutcome = { result: unknown } | { refusal: ErrorReply };

export default async function runTask({ moduleUrl, name, input }: TaskCall): Promise<TaskOutcome> {
  const tasks = await import(moduleUrl);
  try {
    return { result: await tasks[name](input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { error: error.code, message: error.message } };
  }
}
