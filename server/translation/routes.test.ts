import { Refusal } from "@twinleaf/core/errors";
import { MAX_PAGE_BLOCKS, MAX_PAGE_CHARACTERS } from "@twinleaf/core/limits";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { unfinishedPages } from "../database/schema";
import { paragraphs } from "../test/client";
import { standInAfter } from "../test/engines";
import { serverForTest } from "../test/fixtures";

const tooLong = "x".repeat(MAX_PAGE_CHARACTERS + 1);

test.each([
  ["too many characters", { blocks: paragraphs(tooLong) }],
  ["too many blocks", { blocks: paragraphs(...Array(MAX_PAGE_BLOCKS + 1).fill("Cell")) }],
  ["too much context", { context: [{ sourceText: tooLong, translatedText: tooLong.repeat(4) }] }],
])("a page with %s is refused", async (_, page) => {
  const { client } = await serverForTest();
  expect(await client.translate(page)).toMatchObject({ status: 413, body: { error: "too_large" } });
});

test("blocks that share an id are refused", async () => {
  const { client } = await serverForTest();
  const blocks = [...paragraphs("One block."), ...paragraphs("Another block.")];
  expect((await client.translate({ blocks })).body.error).toBe("invalid_request");
});

test("an engine that is preparing says when to try again", async () => {
  const preparing = () => Promise.reject(new Refusal("engine_preparing", "Downloading.", 3));
  const { client } = await serverForTest({ translationEngines: standInAfter(preparing) });
  const { status, headers } = await client.translate();
  expect([status, headers.get("retry-after")]).toEqual([503, "3"]);
});

const [QUICK, SLOW] = ["The first block is quick.", "The second block is slow."];
const page = { mode: "advanced", blocks: paragraphs(QUICK, SLOW) };

async function afterHalfAPage() {
  const onJob = vi.fn(async ({ texts }) => {
    if (texts[0] === QUICK) return;
    await nextTurn();
    throw new Refusal("timeout", "Too slow.");
  });
  const { server, client } = await serverForTest({ translationEngines: standInAfter(onJob) });
  expect((await client.translate(page, "key")).status).toBe(504);
  onJob.mockClear().mockResolvedValue();
  return { server, client, onJob };
}

test("Retry carries on from the blocks that were finished", async () => {
  const { client, onJob } = await afterHalfAPage();
  expect((await client.translate(page, "key")).body.blocks).toHaveLength(2);
  expect(onJob.mock.calls.flatMap(([job]) => job.texts)).toEqual([SLOW]);
});

test("an unfinished page is deleted with the account's data", async () => {
  const { server, client } = await afterHalfAPage();
  await client.send("DELETE", "/account/data");
  expect(await server.database.$count(unfinishedPages)).toBe(0);
});
