// Takes the source maps of the release bundles, and fails if one holds what must not ship.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";

const MUST_NOT_SHIP = /^\/(dev|server|e2e|mobile\/test)\//;

for (const path of process.argv.slice(2)) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(path, "utf8"));
  assert(sources.includes("/mobile/index.ts"), `${path} does not name its sources as expected`);
  const strays = sources.filter((source) => MUST_NOT_SHIP.test(source));
  assert.deepEqual(strays, []);
  console.log(`${path}: ${sources.length} modules, none from dev/`);
}
