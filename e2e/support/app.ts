import { expect, inject, onTestFinished } from "vitest";
import { reportPdf } from "../../dev/samples/pdfSamples";
import { clientFor } from "../../server/test/client";
import { startTestServer } from "../../server/test/testServer";
import { finishFirstLaunch, importFrom, openPhoneBrowser, pdfFile, tap } from "./phoneBrowser";

/** A fresh install against a fresh real server, which has the stand-in translation engine. */
export async function installApp(serverOptions?) {
  const server = await startTestServer(serverOptions);
  const page = await openPhoneBrowser();
  const crashes = [];
  page.on("pageerror", (error) => crashes.push(error));
  onTestFinished(async () => {
    await page.close();
    await server.close();
    expect(crashes).toEqual([]);
  });
  await page.goto(`${inject("previewUrl")}/?server=${server.url}`);

  async function usedUnits() {
    const accountId = await page.evaluate(() => localStorage.getItem("appUserId"));
    return (await clientFor(server.url, accountId).send("GET", "/usage")).body.usedUnits;
  }
  return { page, usedUnits };
}

export async function installWithReport(serverOptions?) {
  const app = await installApp(serverOptions);
  await finishFirstLaunch(app.page);
  await importFrom(app.page, "Files", pdfFile("Report", await reportPdf()));
  await app.page.getByText(/^3 pages/).waitFor();
  return app;
}

export async function readReport(page) {
  await tap(page, /^Report/);
  await chip(page, "Ready").waitFor();
}

export const chip = (page, status) => page.getByLabel(`This page: ${status}`);

/** Covered screens stay in the document, so only what is visible counts. */
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

export async function expectShown(locator) {
  await expect.poll(() => locator.isVisible(), { timeout: 45_000 }).toBe(true);
}

/** Puts a finger down on an element, and gives the ways to move and lift it. */
async function touch(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", [start]);
  return {
    moveBy: (distance) => send("touchMove", [{ ...start, x: start.x + distance }]),
    lift: () => send("touchEnd", []),
    cancel: () => send("touchCancel", []),
  };
}

export async function holdUntil(page, locator, shown) {
  const finger = await touch(page, locator);
  await shown.waitFor();
  // Lifting it would make the browser send a click as well, which a phone does not.
  await finger.cancel();
}

export async function swipe(page, locator, distance) {
  const finger = await touch(page, locator);
  for (let step = 1; step <= 10; step++) await finger.moveBy((distance * step) / 10);
  await finger.lift();
}
