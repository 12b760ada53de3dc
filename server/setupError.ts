/** A fault in how the server was set up. Its message is one line that says what to do. */
export class SetupError extends Error {}

/** For an entry's `catch`: a stack trace would only bury that line. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
