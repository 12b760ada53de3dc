import { type GlossaryCopy, glossaryCopySchema } from "@twinleaf/core/api";
import { MAX_BODY_BYTES } from "@twinleaf/core/limits";
import { eq } from "drizzle-orm";
import { accountOf } from "../accounts/signIn";
import { glossaries } from "../database/schema";
import type { App, Services } from "../services";

export function addGlossaryRoutes(app: App, { database }: Services): void {
  app.get("/glossary", async (request): Promise<GlossaryCopy> => {
    const { id } = accountOf(request);
    const [copy] = await database.select().from(glossaries).where(eq(glossaries.accountId, id));
    return { entries: copy?.entries ?? [] };
  });

  const options = { schema: { body: glossaryCopySchema }, bodyLimit: MAX_BODY_BYTES };
  app.put("/glossary", options, async (request): Promise<GlossaryCopy> => {
    const { entries } = request.body;
    await database
      .insert(glossaries)
      .values({ accountId: accountOf(request).id, entries })
      .onConflictDoUpdate({ target: glossaries.accountId, set: { entries } });
    return { entries };
  });
}
