/** A setting that names where a test model is: see docs/translation.md. */
export function testModelPath(name: "TEST_MODELS_DIR" | "TEST_CHAT_GGUF"): string {
  const path = process.env[name];
  if (!path) throw new Error(`Set ${name} first: see "Tests" in docs/translation.md.`);
  return path;
}
