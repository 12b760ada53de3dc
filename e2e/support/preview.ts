import fastifyStatic from "@fastify/static";
import fastify from "fastify";
import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";

export interface Preview {
  url: string;
  close(): Promise<void>;
}

/** Builds the dev entry for the browser, and serves it on a free port. */
export async function servePreview(): Promise<Preview> {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production" };
  await promisify(execFile)("npx", ["expo", "export", "dev", "--platform", "web"], { env });

  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: resolve("dev/dist") });
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}
