import { chromium, type Page } from "playwright-core";
import which from "which";

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A fresh install, at a phone's size. */
export async function openPhoneBrowser(): Promise<Page> {
  const executablePath = await which(process.env.CHROMIUM ?? "chromium");
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
  });
  page.on("close", () => void browser.close());
  return page;
}

export function tap(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export async function finishFirstLaunch(page: Page): Promise<void> {
  await tap(page, /^Translate into/);
  await tap(page, /Simplified Chinese/);
  await tap(page, "Continue");
}

export async function importFrom(
  page: Page,
  source: "Files" | "Photos",
  file: SampleFile,
): Promise<void> {
  await tap(page, "Import a document");
  const chooser = page.waitForEvent("filechooser");
  await tap(page, new RegExp(`^${source}`));
  await (await chooser).setFiles(file);
}

export function pdfFile(title: string, buffer: Buffer): SampleFile {
  return { name: `${title}.pdf`, mimeType: "application/pdf", buffer };
}
