import { loadImage, pageImageOf } from "@/features/documents/images";
import { useActivity } from "@/stores/activityStore";
import { createPhone } from "@/test/phone";
import { addTerm, importPdf, readPage } from "@/test/samples";
import { keepInSync } from "./syncWithServer";

let phone;
let id;
let stopSyncing;
beforeEach(async () => {
  phone = createPhone();
  stopSyncing = keepInSync(phone);
  await addTerm(phone, "bank", "河岸");
  id = await importPdf(phone);
  await jest.advanceTimersByTimeAsync(1);
});
afterEach(() => stopSyncing());

test("requests made at once on the first launch share one account", () => {
  expect(phone.server.state.accounts).toHaveLength(1);
});

test("after one lost request, the app finds by itself that it is online", async () => {
  useActivity.setState({ isOnline: false });
  await jest.advanceTimersByTimeAsync(5000);
  expect(useActivity.getState().isOnline).toBe(true);
});

test("a page image that was seen once opens offline", async () => {
  const image = pageImageOf({ id, type: "pdf" }, 1);
  await loadImage(phone, image);
  phone.link.setUp(false);
  expect(await loadImage(phone, image)).toBe(`file:///${image.path}`);
});

describe("when the server no longer knows the account", () => {
  beforeEach(() => {
    phone.server.state.accounts = [];
  });

  test("a page is translated under a new one", async () => {
    expect(await readPage(phone, id)).toBeNull();
  });

  test("the glossary is copied to the new one", async () => {
    await readPage(phone, id);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.server.state.accounts[0].glossary).toMatchObject([{ sourceTerm: "bank" }]);
  });

  test("a document is uploaded again once, however many images need it", async () => {
    const images = [0, 1, 2].map((index) =>
      loadImage(phone, pageImageOf({ id, type: "pdf" }, index)),
    );
    await Promise.all(images);
    expect(phone.sentTo("/documents")).toHaveLength(2);
  });
});
