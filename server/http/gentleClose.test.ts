import { expect, test } from "vitest";
import { withConnection } from "../database/connect";
import { heldEngines } from "../test/engines";
import { eventually, serverForTest } from "../test/fixtures";

async function closingInMidRequest() {
  const { translationEngines, started, release } = heldEngines();
  const { server, client } = await serverForTest({ translationEngines });
  const reply = client.translate().catch((error) => error);
  await started;
  const closed = server.app.close();
  await eventually(() => expect(server.app.server.listening).toBe(false));
  return { server, reply, release, closed };
}

test("closing lets a request finish", async () => {
  const { reply, release, closed } = await closingInMidRequest();
  release();
  await closed;
  expect((await reply).status).toBe(200);
});

test("closing waits for a page whose caller has left", async () => {
  const { server, reply, release, closed } = await closingInMidRequest();
  server.app.server.closeAllConnections();
  await reply;
  release();
  await closed;
  const events = await withConnection(server.settings.DATABASE_URL, (client) =>
    client.query("table usage_events"),
  );
  expect(events.rowCount).toBe(1);
});
