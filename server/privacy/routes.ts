import { eq } from "drizzle-orm";
import { z } from "zod";
import { accountOf } from "../accounts/signIn";
import { glossaries } from "../database/schema";
import { removeDocumentsOf } from "../documents/storage";
import type { App, Services } from "../services";
import { removeReplies } from "../usage/ledger";
import { removeParts } from "../usage/unfinishedPages";
import { NOTICE_LANGUAGES, noticePage } from "./notice";

const querystring = z.object({ lang: z.enum(NOTICE_LANGUAGES).catch("en") });

export function addPrivacyRoutes(app: App, services: Services): void {
  app.get(
    "/privacy",
    { schema: { querystring }, config: { isPublic: true } },
    async (request, reply) => {
      reply.type("text/html; charset=utf-8");
      return noticePage(request.query.lang);
    },
  );

  app.delete("/account/data", async (request, reply) => {
    const { id } = accountOf(request);
    await removeDocumentsOf(services, id);
    await removeReplies(services.database, id);
    await removeParts(services.database, id);
    await services.database.delete(glossaries).where(eq(glossaries.accountId, id));
    reply.code(204);
  });
}
