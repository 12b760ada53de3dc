import { afterAll, expect, test } from "vitest";
import { call } from "../test/client";
import { startTestServer } from "../test/testServer";

const server = await startTestServer({
  settings: { LOG_LEVEL: "silent" },
  verifyPurchase: () => Promise.reject(new Error("a secret")),
});
const client = await server.signUp();
afterAll(server.close);

test.each(["application/x-www-form-urlencoded", "application/json", "text/plain"])(
  "an empty body may claim to be %s",
  async (type) => {
    const reply = await call(`${server.url}/accounts`, {
      method: "POST",
      headers: { "content-type": type },
    });
    expect(reply.status).toBe(200);
  },
);

test("broken JSON is an invalid request", async () => {
  const headers = { "content-type": "application/json" };
  const { body } = await client.send("PUT", "/glossary", Buffer.from("{"), headers);
  expect(body.error).toBe("invalid_request");
});

test("JSON sent as plain text is an unsupported type", async () => {
  const headers = { "content-type": "text/plain;charset=UTF-8" };
  const { body } = await client.send("PUT", "/glossary", { entries: [] }, headers);
  expect(body.error).toBe("unsupported_type");
});

test.each([
  ["a string", JSON.stringify({ entries: [] })],
  ["a list", []],
])("a body that is %s is refused unparsed", async (_, sent) => {
  const { body } = await client.send("PUT", "/glossary", sent);
  expect(body).toEqual({ error: "invalid_request", message: "The body must be a JSON object." });
});

test("a body may start with a byte-order mark and a blank line", async () => {
  const json = Buffer.from('\ufeff\r\n{"entries":[]}');
  const headers = { "content-type": "application/json" };
  expect((await client.send("PUT", "/glossary", json, headers)).status).toBe(200);
});

test("a broken address is an invalid request", async () => {
  expect((await client.get("/documents/%zz/pages")).body.error).toBe("invalid_request");
});

test("an invalid field is named", async () => {
  const { body } = await client.translate({ mode: "magic" });
  expect(body).toEqual({ error: "invalid_request", message: expect.stringContaining("mode") });
});

test("the faults of a long list are not spelled out", async () => {
  const { body } = await client.translate({ blocks: Array(200_000).fill({}) });
  expect(body).toEqual({
    error: "invalid_request",
    message: expect.not.stringContaining("blocks"),
  });
});

test("a body of millions of objects is refused unparsed", async () => {
  expect((await client.translate({ blocks: Array(2_000_000).fill({}) })).body.error).toBe(
    "too_large",
  );
});

test("a language that is not ours is unsupported", async () => {
  const reply = await client.translate({ targetLang: "sv" });
  expect(reply).toMatchObject({ status: 422, body: { error: "unsupported_language" } });
});

test("an unexpected failure tells the caller nothing of its cause", async () => {
  const plan = { planId: "plus", periodEnd: "2099-01-01T00:00:00Z" };
  const { body } = await client.send("PUT", "/entitlement", plan);
  expect(body).toEqual({ error: "server_error", message: expect.not.stringContaining("secret") });
});
