import { screen } from "@testing-library/react-native";
import { listNotes } from "@/database/notes";
import { holdText, openTranslatedPage, tap, tapLabel, tapText, type } from "@/test/app";
import { inChinese } from "@/test/samples";

let phone;
beforeEach(async () => {
  ({ phone } = await openTranslatedPage());
});

const savedNotes = () => listNotes(phone.database, { documentId: null, query: "" });

async function startNoteFrom(sentence) {
  await holdText(sentence);
  await tap("Save note");
}

test("a selection made across both panes is saved with its comment", async () => {
  await holdText(inChinese("Nobody came."));
  await tapLabel("Source");
  await tapText("The water was high.");
  await tap("Save note");
  await type("Comment", "Ask about this");
  await tap("Save");
  expect(await savedNotes()).toMatchObject([
    {
      sourceExcerpt: "The water was high.",
      translationExcerpt: inChinese("Nobody came."),
      comment: "Ask about this",
    },
  ]);
});

test("a note of an edited paragraph holds the edit", async () => {
  await tapText(inChinese("Nobody came."));
  await type("Edit translation", "没有人来。");
  await tap("Save");
  await startNoteFrom("没有人来。");
  await tap("Save");
  expect(await savedNotes()).toMatchObject([{ translationExcerpt: "没有人来。" }]);
});

test("saving a note makes no request", async () => {
  const requestsBefore = phone.server.requests.length;
  await startNoteFrom("The water was high.");
  await tap("Save");
  expect(phone.server.requests).toHaveLength(requestsBefore);
});

test("a note with nothing in it is refused", async () => {
  await startNoteFrom("The water was high.");
  await type("Source excerpt", "");
  await type("Translation excerpt", " ");
  await tap("Save");
  expect(screen.getByText("A note needs an excerpt or a comment.")).toBeOnTheScreen();
});

test("Cancel keeps a typed comment unless discarding it is confirmed", async () => {
  await startNoteFrom("The water was high.");
  await type("Comment", "Half a thought");
  await tap("Cancel");
  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
});

test("a confirmed Cancel leaves the editor", async () => {
  await startNoteFrom("The water was high.");
  await type("Comment", "Half a thought");
  phone.willAnswer("Discard");
  await tap("Cancel");
  expect(screen.queryByDisplayValue("Half a thought")).toBeNull();
});
