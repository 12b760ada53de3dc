import { afterAll, expect, test } from "vitest";
import { readBack, requestFor, text } from "./test/exported";
import { createWordWriter } from "./wordWriter";

const writer = createWordWriter();
afterAll(() => writer.close());

test("500 translated pages give a file that holds them all", async () => {
  const blocks = Array.from({ length: 500 }, (_, pageIndex) =>
    text(`Page ${pageIndex}`, `Página ${pageIndex}`, { pageIndex }),
  );
  const file = await writer.write(requestFor(blocks), new Map(), new AbortController().signal);
  const pairs = blocks.flatMap((block) => [block.sourceText, block.translatedText]);
  expect((await readBack(file)).lines).toEqual(pairs);
});

test("an export that nobody waits for is stopped", async () => {
  const caller = new AbortController();
  const writing = writer.write(requestFor([text("The river.")]), new Map(), caller.signal);
  caller.abort();
  await expect(writing).rejects.toThrow("aborted");
});
