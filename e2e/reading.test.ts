// What needs real layout, touches or files, which the screen tests do not have.
import { expect, test } from "vitest";
import { reportDocx } from "../dev/samples/docxSamples";
import { textPdf } from "../dev/samples/pdfSamples";
import { expectShown, installApp, installWithReport, readReport, swipe, text } from "./support/app";
import { finishFirstLaunch, importFrom, pdfFile, tap, tapTab } from "./support/phoneBrowser";

async function importAlone(file) {
  const { page } = await installApp();
  await finishFirstLaunch(page);
  await importFrom(page, "Files", file);
  return page;
}

/** Reads a long page, scrolled so that the paragraph on 1905 is at the top. */
async function readDownTo1905() {
  const years = Array.from({ length: 12 }, (_, index) => 1900 + index);
  const story =
    "the river rose over the fields, and the people of the town carried what they could up the hill and waited there until the water had gone down again.";
  const page = await importAlone(
    pdfFile("Report", await textPdf([years.map((year) => `In ${year} ${story}`)])),
  );
  await readReport(page);
  await tapTab(page, "Source");
  await text(page, "In 1905").evaluate((element) => element.scrollIntoView());
  const savedPlace = () =>
    page.evaluate(() => twinleaf.database.read("SELECT lastBlockId FROM documents"));
  await expect.poll(savedPlace, { timeout: 30_000 }).toEqual([{ lastBlockId: expect.any(String) }]);
  return page;
}

async function expectAtTheTop(locator) {
  const isAtTheTop = async () => Math.abs((await locator.boundingBox()).y - 70) < 30;
  await expect.poll(isAtTheTop, { timeout: 30_000 }).toBe(true);
}

test("switching layout keeps the same paragraph in view", async () => {
  const page = await readDownTo1905();
  await tapTab(page, "Side-by-side");
  await expectAtTheTop(text(page, "In 1905"));
});

test("the Reader reopens at the same paragraph after a restart", async () => {
  const page = await readDownTo1905();
  await page.reload();
  await tap(page, /^Report/);
  await expectAtTheTop(text(page, "In 1905"));
});

test("on a tablet, each paragraph stands level with its translation", async () => {
  const page = await readDownTo1905();
  await page.setViewportSize({ width: 1180, height: 820 });
  const translation = await text(page, /Stand-in.*1911/).boundingBox();
  const source = await text(page, "In 1911").boundingBox();
  expect(Math.abs(source.y - translation.y)).toBeLessThan(10);
});

test("a swipe turns the page", async () => {
  const { page } = await installWithReport();
  await readReport(page);
  await swipe(page, page.getByText("[Stand-in]").nth(2), -160);
  await expectShown(page.getByRole("button", { name: "Page 2 of 3" }));
});

test("a figure is shown in the flow of the translation", async () => {
  const { page } = await installWithReport();
  await readReport(page);
  await tap(page, "Next page");
  await tap(page, "Next page");
  await expectShown(page.getByRole("img", { name: "Figure" }).locator("img"));
});

test("a Word file is imported and translated", async () => {
  const page = await importAlone({
    name: "Report.docx",
    mimeType: "application/zip",
    buffer: await reportDocx(),
  });
  await readReport(page);
  await expectShown(text(page, "[Stand-in]"));
});

test("a damaged PDF says Cannot open this file", async () => {
  const whole = await textPdf([["A page that is cut off."]]);
  const page = await importAlone(pdfFile("Report", whole.subarray(0, 200)));
  await expectShown(text(page, "Cannot open this file"));
});
