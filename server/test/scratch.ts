import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createScratchDatabase } from "../../dev/server/databases";

/** An empty database and files folder, as the settings that name them. */
export async function createScratch() {
  const database = await createScratchDatabase();
  const folder = await mkdtemp(join(tmpdir(), "twinleaf-"));
  return {
    settings: { DATABASE_URL: database.url, FILES_DIR: folder, HOST: "127.0.0.1", PORT: "0" },
    async remove() {
      await database.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
