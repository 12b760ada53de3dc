import { screen } from "@testing-library/react-native";
import { holdText, openApp, restOnPage, tap, tapText, type } from "@/test/app";
import { createPhone } from "@/test/phone";
import { importPdf, readPage } from "@/test/samples";

let phone;
beforeEach(async () => {
  phone = createPhone();
  const scan = [];
  const documentId = await importPdf(phone, [["Page one."], ["Page two."], scan, ["1234"]]);
  await readPage(phone, documentId, 1);
  await openApp(phone);
  await holdText("Report");
  await tap("Details");
});

test("it counts the translated pages", () => {
  expect(screen.getByText("1 of 4")).toBeOnTheScreen();
});

test("the cost of the rest counts scans extra and wordless pages not at all", () => {
  expect(screen.getByText("3 units")).toBeOnTheScreen();
});

test("a new title shows on the shelf", async () => {
  await type("Title", "Flood study");
  await tap("Back");
  expect(screen.getByText("Flood study")).toBeOnTheScreen();
});

test("a title left blank goes back to what it was", async () => {
  await type("Title", "R");
  await type("Title", "");
  await tap("Back");
  expect(screen.getByText("Report")).toBeOnTheScreen();
});

test("a source language chosen here is the one translated from", async () => {
  await tapText("Source language");
  await tapText("Deutsch");
  await tap("Continue reading");
  await restOnPage();
  expect(phone.sentTo("/translate").at(-1).sourceLang).toBe("de");
});

test("deleting leads back to the shelf", async () => {
  phone.willAnswer("Delete");
  await tap("Delete document");
  expect(screen.getByText("Your bookshelf is empty")).toBeOnTheScreen();
});
