import { screen } from "@testing-library/react-native";
import { changeSettings } from "@/stores/settingsStore";
import { button, openReader, openTranslatedPage, pass, tap, tapLabel } from "@/test/app";
import { inChinese } from "@/test/samples";

const spokenBy = (phone) => phone.speech.speak.mock.calls.map(([text]) => text);

async function listenToSource(...blocks) {
  const { phone } = await openReader([blocks, ["More."]]);
  await tapLabel("Source");
  await tap("Read aloud");
  return phone;
}

test("the translation pane speaks the translation", async () => {
  const { phone } = await openTranslatedPage([["Hello."]]);
  await tap("Read aloud");
  expect(spokenBy(phone)).toEqual([inChinese("Hello.")]);
});

test("an English and a Chinese paragraph are each spoken in their own voice", async () => {
  const phone = await listenToSource("Good morning.", "早上好。");
  await pass(2000);
  const voices = phone.speech.speak.mock.calls.map(([, voice]) => voice.language);
  expect(voices).toEqual(["en-US", "zh-CN"]);
});

test("footnote markers are not read out", async () => {
  const phone = await listenToSource("Damages[^1] were awarded.");
  expect(spokenBy(phone)).toEqual(["Damages were awarded."]);
});

test("the rate is the one from Settings", async () => {
  changeSettings({ speechRate: 1.5 });
  const phone = await listenToSource("Hello.");
  expect(phone.speech.speak).toHaveBeenCalledWith("Hello.", expect.anything(), 1.5);
});

test("a paragraph longer than the phone can speak at once is spoken in pieces", async () => {
  const sentence = `It goes on${" and on".repeat(400)}. `;
  const phone = await listenToSource(sentence + sentence);
  await pass(2000);
  expect(spokenBy(phone)).toEqual([sentence, sentence]);
});

test.each(["Stop reading", "Next page", "Back"])("%s stops the voice", async (name) => {
  const phone = await listenToSource("One.", "Two.");
  await tap(name);
  await pass(3000);
  expect(phone.speech.stop).toHaveBeenCalled();
  expect(spokenBy(phone)).toEqual(["One."]);
});

test("the speaker button returns when the page has been read", async () => {
  await listenToSource("One.");
  await pass(1000);
  expect(button("Read aloud")).toBeOnTheScreen();
});

test("a language with no voice says so", async () => {
  await listenToSource("Доброе утро.");
  expect(screen.getByText("No voice for this language")).toBeOnTheScreen();
});

test("the screen stays awake just as long as the voice reads", async () => {
  const phone = await listenToSource("One.");
  await pass(1000);
  expect(phone.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
