import cors from "@fastify/cors";
import type { App } from "../../server/services";

/** The browser preview has another origin than the server. Phones need no CORS. */
export async function allowBrowsers(app: App): Promise<void> {
  await app.register(cors, {
    origin: true,
    methods: ["GET", "HEAD", "POST", "PUT", "DELETE"],
    exposedHeaders: ["retry-after"],
  });
}
