import { MAX_BODY_BYTES } from "@twinleaf/core/limits";
import sharp from "sharp";
import { expect, test } from "vitest";
import { serverForTest } from "../test/fixtures";

const whitePage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();

test("a blank page is free", async () => {
  const { client } = await serverForTest();
  const { body } = await client.recognize(await whitePage(1200, 1600));
  expect(body).toMatchObject({ blocks: [], unitsCharged: 0, unitsRemaining: 20 });
});

test.each([
  ["bytes that are no image", "unsupported_type", () => Buffer.from("not an image")],
  ["an image with too many pixels", "too_large", () => whitePage(8100, 8000)],
  ["a body past the limit", "too_large", () => Buffer.alloc(MAX_BODY_BYTES)],
])("%s: %s, for free", async (_, error, makeImage) => {
  const { client } = await serverForTest();
  expect((await client.recognize(await makeImage())).body.error).toBe(error);
  expect(await client.usedUnits()).toBe(0);
});
