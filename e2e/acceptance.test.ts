import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { pagePhoto } from "../dev/samples/photoSamples";
import { readBack } from "../server/export/test/exported";
import {
  chip,
  expectShown,
  holdUntil,
  installApp,
  installWithReport,
  readReport,
  text,
} from "./support/app";
import { finishFirstLaunch, importFrom, tap, tapTab } from "./support/phoneBrowser";

const EDIT = "小镇坐落在河的左岸。";
const FIRST_SENTENCE = "The town stands on the left bank of the river.";

/** The two before it are headings. */
const firstTranslatedParagraph = (page) => page.getByText("[Stand-in]").nth(2);

async function editFirstParagraph(page) {
  await firstTranslatedParagraph(page).click();
  await page.getByLabel("Edit translation").fill(EDIT);
  await tap(page, "Save");
  await chip(page, "Edited").waitFor();
}

async function addBankToGlossary(page) {
  await tapTab(page, "Glossary");
  await tap(page, "Add term");
  await page.getByLabel("Source term").fill("bank");
  await page.getByLabel("Target term").fill("河岸");
  await tap(page, "Save");
  await tapTab(page, "Bookshelf");
}

async function saveNoteOnPageTwo(page, comment) {
  await tap(page, "Next page");
  await tapTab(page, "Side-by-side");
  await text(page, "Findings").waitFor();
  await chip(page, "Ready").waitFor();
  await holdUntil(page, text(page, "Findings"), text(page, "1 sentence selected"));
  await text(page, "[Stand-in]").click();
  await tap(page, "Save note");
  await page.getByLabel("Comment").fill(comment);
  await tap(page, "Save");
}

test("1. A fresh install requires a target language, then shows an empty Bookshelf", async () => {
  const { page } = await installApp();
  expect(await page.getByRole("button", { name: "Continue" }).isDisabled()).toBe(true);
  await finishFirstLaunch(page);
  await expectShown(text(page, "Your bookshelf is empty"));
  await expectShown(page.getByRole("button", { name: "Import", exact: true }));
});

test("2. An imported 3-page PDF appears with 3 pages, ready, at 0%", async () => {
  const { page } = await installWithReport();
  await expectShown(text(page, "3 pages · 0% · Not opened"));
});

test("3. Page 1 becomes ready, page 2 is prepared after 3 s, and 2 units are used", async () => {
  const { page } = await installWithReport();
  // The second page's request waits until its state has been seen.
  await page.route("**/translate", async (route) => {
    if (route.request().postDataJSON().isAhead) await text(page, "Next: Translating").waitFor();
    await route.continue();
  });
  await readReport(page);
  await expectShown(text(page, "Next: Ready"));
  await tap(page, "Back");
  await tapTab(page, "Plans");
  await expectShown(text(page, "2 of 20 units used"));
});

test("4. A photo of a printed page is recognized and translated for 2 units", async () => {
  const { page, usedUnits } = await installApp();
  await finishFirstLaunch(page);
  const buffer = await pagePhoto([
    `${FIRST_SENTENCE} Every spring the water rises and carries away part of the shore.`,
  ]);
  await importFrom(page, "Photos", { name: "page.jpg", mimeType: "image/jpeg", buffer });
  await tap(page, /^Photos, /);
  await tapTab(page, "Side-by-side");
  await expectShown(text(page, FIRST_SENTENCE));
  await expectShown(text(page, "[Stand-in]"));
  await expectShown(text(page, "Scanned"));
  expect(await usedUnits()).toBe(2);
});

test("5. An edit is kept when the app is reopened, and Restore brings the machine text back", async () => {
  const { page } = await installWithReport();
  await readReport(page);
  const machineText = await firstTranslatedParagraph(page).textContent();
  await editFirstParagraph(page);

  await page.reload();
  await tap(page, /^Report/);
  await text(page, EDIT).click();
  await tap(page, "Restore original");
  await chip(page, "Ready").waitFor();
  expect(await firstTranslatedParagraph(page).textContent()).toBe(machineText);
});

test("6. A note saved from both panes is listed, and opens the Reader on its page", async () => {
  const { page } = await installWithReport();
  await readReport(page);
  await saveNoteOnPageTwo(page, "For the exam");
  await tap(page, "Previous page");
  await tap(page, "Back");

  await tapTab(page, "Notes");
  await text(page, "For the exam").click();
  await expectShown(page.getByRole("button", { name: "Page 2 of 3" }));
});

test("7. With bank → 河岸 in the glossary, the translation uses 河岸", async () => {
  const { page } = await installWithReport();
  await addBankToGlossary(page);
  await readReport(page);
  await expectShown(text(page, "河岸"));
});

test("8. A bilingual export has pairs, headings, footnotes and the edited text", async () => {
  const { page } = await installWithReport();
  await readReport(page);
  await editFirstParagraph(page);
  await tap(page, "More");
  await tap(page, "Export to Word");
  const download = page.waitForEvent("download");
  await tap(page, "Export");

  const { html, lines, notes } = await readBack(await readFile(await (await download).path()));
  expect(lines[lines.indexOf(EDIT) - 1]).toContain(FIRST_SENTENCE);
  expect(html).toMatch(/<h\d>Introduction<\/h\d>/);
  expect(notes[0]).toContain("The places were chosen by the town council.");
});

test("9. In airplane mode a new page says Connect to translate; the rest still opens", async () => {
  const { page } = await installWithReport();
  await tapTab(page, "Settings");
  await page.getByRole("switch").click();
  await tapTab(page, "Bookshelf");
  await readReport(page);
  await saveNoteOnPageTwo(page, "For the exam");
  await page.context().setOffline(true);

  await tap(page, "Next page");
  await expectShown(chip(page, "Connect to translate"));
  await tap(page, "Back");
  await tapTab(page, "Notes");
  await text(page, "For the exam").click();
  await expectShown(chip(page, "Ready"));
});

test("10. With no units left, Plans opens and nothing is translated", async () => {
  const { page, usedUnits } = await installWithReport({ settings: { FREE_UNITS: 0 } });
  await tap(page, /^Report/);
  await expectShown(page.getByRole("heading", { name: "Plans", exact: true }));
  await tap(page, "Back");
  await expectShown(text(page, FIRST_SENTENCE));
  expect(await usedUnits()).toBe(0);
});

test("11. The speaker reads the translation in the target language, and Stop stops it", async () => {
  const { page } = await installWithReport();
  // Headless Chromium has no voices, so the test plays the device's part.
  const device = await page.evaluateHandle(() => {
    const heard = [];
    speechSynthesis.getVoices = () => [{ voiceURI: "Mei", name: "Mei", lang: "zh-CN" }];
    speechSynthesis.speak = ({ text, lang }) => heard.push({ text, lang });
    speechSynthesis.cancel = () => heard.push("stop");
    return heard;
  });
  await readReport(page);
  await tap(page, "Read aloud");
  await tap(page, "Stop reading");
  expect(await device.jsonValue()).toEqual([
    { text: await text(page, "[Stand-in]").textContent(), lang: "zh-CN" },
    "stop",
  ]);
});

test("12. Deleting a document removes its notes and leaves the glossary", async () => {
  const { page } = await installWithReport();
  await addBankToGlossary(page);
  await readReport(page);
  await saveNoteOnPageTwo(page, "For the exam");
  await tap(page, "Back");

  await holdUntil(page, text(page, "Report"), text(page, "Details"));
  await tap(page, "Delete");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expectShown(text(page, "Your bookshelf is empty"));
  await tapTab(page, "Notes");
  await expectShown(text(page, "No notes yet"));
  await tapTab(page, "Glossary");
  await expectShown(text(page, "河岸"));
});
