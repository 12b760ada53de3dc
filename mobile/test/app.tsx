import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import { changeSettings } from "@/stores/settingsStore";
import { forgetMemory } from "./memory";
import { createPhone } from "./phone";
import { importPdf } from "./samples";

const ROUNDS_TO_SETTLE = 6;

/** Lets time pass, and then lets each read and the render that it leads to finish. */
export async function pass(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let round = 0; round < ROUNDS_TO_SETTLE; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Does something to the running app from outside it. */
export async function meanwhile(change) {
  await act(async () => void (await change()));
  await pass();
}

export async function launch(phone) {
  render(<App services={phone} />);
  await pass();
}

/** Starts the app as someone who is past the first launch. */
export async function openApp(phone) {
  changeSettings({ onboarded: true, targetLang: "zh-Hans" });
  await launch(phone);
}

export async function killAndReopen(phone) {
  screen.unmount();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  forgetMemory();
  await AsyncStorage.multiSet(stored);
  await launch(phone);
}

/** Opens a new document in the Reader. Its first page has not been rested on yet. */
export async function openReader(pages) {
  const phone = createPhone();
  const documentId = await importPdf(phone, pages);
  await openApp(phone);
  await tapText("Report");
  return { phone, documentId };
}

export const restOnPage = () => pass(1000);

export async function openTranslatedPage(pages) {
  const reader = await openReader(pages);
  await restOnPage();
  return reader;
}

export const button = (name) => screen.getByRole("button", { name });

async function fire(element, event, ...values) {
  fireEvent(element, event, ...values);
  await pass();
}

export const tap = (name) => fire(button(name), "press");
export const tapLabel = (label) => fire(screen.getByLabelText(label), "press");
export const tapText = (text) => fire(screen.getByText(text), "press");
export const holdText = (text) => fire(screen.getByText(text), "longPress");
export const type = (label, text) => fire(screen.getByLabelText(label), "changeText", text);
export const slide = (label, event, value) => fire(screen.getByLabelText(label), event, value);
