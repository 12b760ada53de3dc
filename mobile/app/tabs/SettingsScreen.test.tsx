import { screen } from "@testing-library/react-native";
import { findDocument } from "@/database/documents";
import { NIGHT_PALETTE } from "@/theme";
import { killAndReopen, openApp, slide, tap, tapText } from "@/test/app";
import { createPhone } from "@/test/phone";
import { importPdf } from "@/test/samples";

let phone;
let documentId;
beforeEach(async () => {
  phone = createPhone();
  documentId = await importPdf(phone);
  await openApp(phone);
  await tapText("Settings");
});

const account = () => phone.server.state.accounts[0];

async function chooseFrench() {
  await tapText("Default target language");
  await tapText("Français");
  return (await findDocument(phone.database, documentId)).targetLang;
}

test("a setting survives a restart", async () => {
  await slide("Speech rate", "valueChange", 1.5);
  await killAndReopen(phone);
  await tapText("Settings");
  expect(screen.getByText("1.5×")).toBeOnTheScreen();
});

test("the appearance can be set to dark", async () => {
  await tapText("Appearance");
  await tapText("Dark");
  expect(screen.getByText("Appearance")).toHaveStyle({ color: NIGHT_PALETTE.text });
});

test("a new default language leaves the shelf alone unless asked", async () => {
  expect(await chooseFrench()).toBe("zh-Hans");
});

test("a new default language can be given to the whole shelf", async () => {
  phone.willAnswer("All documents");
  expect(await chooseFrench()).toBe("fr");
});

test("the account id is shown shortened", () => {
  const { id } = account();
  expect(screen.getByText(`${id.slice(0, 4)}…${id.slice(-4)}`)).toBeOnTheScreen();
});

test("Copy takes the whole account id", async () => {
  await tap("Copy");
  expect(phone.system.copy).toHaveBeenCalledWith(account().id);
});

test("the privacy notice opens in the interface language", async () => {
  await tapText("Interface language");
  await tapText("简体中文");
  await tapText("隐私声明");
  expect(phone.system.openUrl).toHaveBeenCalledWith("/privacy?lang=zh-Hans");
});

test("deleting the data on the server leaves the shelf as it is", async () => {
  phone.willAnswer("Delete");
  await tap("Delete my data on the server");
  expect(account().documents.size).toBe(0);
  expect(await findDocument(phone.database, documentId)).not.toBeNull();
});
