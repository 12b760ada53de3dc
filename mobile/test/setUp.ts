import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadStrings } from "@/i18n";
import { forgetMemory } from "./memory";
import { loadSqlite } from "./sqlite";

// Each of these is the mock that its library ships for its native part.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

beforeAll(loadSqlite);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  forgetMemory();
  await AsyncStorage.clear();
  await loadStrings("en");
});

afterEach(() => jest.clearAllTimers());
