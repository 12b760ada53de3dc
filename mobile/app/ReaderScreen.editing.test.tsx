import { screen } from "@testing-library/react-native";
import * as sentences from "@/features/reading/sentences";
import {
  button,
  killAndReopen,
  meanwhile,
  openTranslatedPage,
  tap,
  tapLabel,
  tapText,
  type,
} from "@/test/app";
import { inChinese } from "@/test/samples";

const [A, B, C] = ["First one.", "Second one.", "Third one."].map((text) => inChinese(text));

let phone;
beforeEach(async () => {
  ({ phone } = await openTranslatedPage([["First one.", "Second one.", "Third one."], ["More."]]));
});

async function typeInto(paragraph, text) {
  await tapText(paragraph);
  await type("Edit translation", text);
}

async function edit(paragraph, text) {
  await typeInto(paragraph, text);
  await tap("Save");
}

async function translateAgain(answer) {
  phone.willAnswer(answer);
  await tap("More");
  await tapText("Translate again");
}

test("a saved edit marks the page as edited", async () => {
  await edit(A, "第一");
  expect(screen.getByLabelText("This page: Edited")).toBeOnTheScreen();
});

test("the source is in sight while its translation is edited", async () => {
  await tapText(A);
  expect(screen.getByText("First one.")).toBeOnTheScreen();
});

test("saving with no change is no edit", async () => {
  await edit(A, `${A} `);
  expect(screen.getByLabelText("This page: Ready")).toBeOnTheScreen();
});

test("an empty translation cannot be saved", async () => {
  await typeInto(A, "  ");
  expect(button("Save")).toBeDisabled();
});

test("editing works offline", async () => {
  await meanwhile(() => phone.link.setUp(false));
  await edit(A, "第一");
  expect(screen.getByText("第一")).toBeOnTheScreen();
});

test("restoring one edit leaves another, also after a restart", async () => {
  await edit(A, "第一");
  await edit(B, "第二");
  await tapText("第一");
  await tap("Restore original");
  await killAndReopen(phone);
  await tapText("Report");
  expect(screen.getByText(A)).toBeOnTheScreen();
  expect(screen.getByText("第二")).toBeOnTheScreen();
});

test("a restore can be undone", async () => {
  await edit(A, "第一");
  await tapText("第一");
  await tap("Restore original");
  await tap("Undo");
  expect(screen.getByText("第一")).toBeOnTheScreen();
});

test("undoing a restore leaves newer typing alone", async () => {
  await edit(A, "第一");
  await tapText("第一");
  await tap("Restore original");
  await typeInto(A, "还没写完");
  await tap("Undo");
  await tap("Next page");
  await tap("Previous page");
  expect(screen.getByDisplayValue("还没写完")).toBeOnTheScreen();
});

test("an editor with nothing typed in it takes on a new translation", async () => {
  await tapText(A);
  phone.server.state.translateText = (text) => `新 ${text}`;
  await tap("More");
  await tapText("Translate again");
  expect(screen.getByDisplayValue("新 First one.")).toBeOnTheScreen();
});

test("unsaved typing is still there after a page turn and a restart", async () => {
  await typeInto(C, "还没写完");
  await tap("Next page");
  await killAndReopen(phone);
  await tapText("Report");
  await tap("Previous page");
  expect(screen.getByDisplayValue("还没写完")).toBeOnTheScreen();
});

test("unsaved typing is still there after a look at the source", async () => {
  await typeInto(C, "还没写完");
  await tapLabel("Source");
  await tapLabel("Translation");
  expect(screen.getByDisplayValue("还没写完")).toBeOnTheScreen();
});

test("Cancel keeps the typing unless discarding it is confirmed", async () => {
  await typeInto(A, "还没写完");
  await tap("Cancel");
  expect(screen.getByDisplayValue("还没写完")).toBeOnTheScreen();
});

test("a confirmed Cancel brings the paragraph back", async () => {
  await typeInto(A, "还没写完");
  phone.willAnswer("Discard");
  await tap("Cancel");
  expect(screen.getByText(A)).toBeOnTheScreen();
});

test("translating again keeps the edits if asked to", async () => {
  await edit(A, "第一");
  await translateAgain("Keep edits");
  expect(phone.usedUnits()).toBe(2);
  expect(screen.getByText("第一")).toBeOnTheScreen();
});

test("translating again replaces the edits if asked to", async () => {
  await edit(A, "第一");
  await translateAgain("Replace edits");
  expect(screen.getByText(A)).toBeOnTheScreen();
});

test("edits stay when the translation that was to replace them fails", async () => {
  await edit(A, "第一");
  phone.server.failWith("engine_failed");
  await translateAgain("Replace edits");
  expect(screen.getByText("第一")).toBeOnTheScreen();
});

test("a late reply never replaces an edit made while it was awaited", async () => {
  await edit(A, "第一");
  const release = phone.link.holdReplies();
  await translateAgain("Replace edits");
  await edit(B, "第二");
  await meanwhile(release);
  expect(screen.getByText("第二")).toBeOnTheScreen();
});

test("typing in one paragraph renders no other", async () => {
  // Each render of a paragraph splits its text.
  const splitSentences = jest.spyOn(sentences, "splitSentences");
  await edit(A, "第一");
  expect(new Set(splitSentences.mock.calls.flat())).toEqual(new Set(["第一"]));
});
