import fastify from "fastify";
import { allowBrowsers } from "./allowBrowsers";
import { MAX_FILE_BYTES } from "@twinleaf/core/limits";
import type { StandInServer } from "./standInServer";

/** Puts the stand-in server on a free port of this machine. */
export async function listenWithStandIn(
  standIn: StandInServer,
): Promise<{ url: string; close(): Promise<void> }> {
  const app = fastify({ bodyLimit: MAX_FILE_BYTES });
  await allowBrowsers(app);
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, bytes),
  );
  app.route({
    method: ["GET", "POST", "PUT", "DELETE"],
    url: "/*",
    handler({ method, url: path, headers, body }, reply) {
      const response = standIn.handle({ method, path, headers, body });
      reply.code(response.status).send(response.body);
    },
  });
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}
