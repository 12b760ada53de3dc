import type { FastifyInstance } from "fastify";

/** Makes `app.close()` wait for every handler, and for nothing else. Add it before the routes. */
export function addGentleClose(app: FastifyInstance): void {
  // Fastify waits for open connections alone, but a handler goes on after its caller has left.
  const running = new Set<unknown>();
  app.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = async function (request, reply) {
      const result = handler.call(this, request, reply);
      running.add(result);
      try {
        return await result;
      } finally {
        running.delete(result);
      }
    };
  });
  app.addHook("onClose", async () => {
    await Promise.allSettled(running);
  });

  // A connection that was busy when closing began would otherwise idle for over a minute.
  app.addHook("onResponse", async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
}
