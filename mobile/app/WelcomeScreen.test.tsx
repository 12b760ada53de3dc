import { screen } from "@testing-library/react-native";
import { button, killAndReopen, launch, tap, tapText } from "@/test/app";
import { createPhone } from "@/test/phone";

async function chooseGermanAndContinue() {
  await tapText("Translate into");
  await tapText("Deutsch");
  await tap("Continue");
}

test("Continue is disabled until a target language is picked", async () => {
  await launch(createPhone());
  expect(button("Continue")).toBeDisabled();
});

test("the first launch works offline", async () => {
  const phone = createPhone();
  phone.link.setUp(false);
  await launch(phone);
  await chooseGermanAndContinue();
  expect(screen.getByText("Your bookshelf is empty")).toBeOnTheScreen();
});

test("the first-launch screen is shown only once", async () => {
  const phone = createPhone();
  await launch(phone);
  await chooseGermanAndContinue();
  await killAndReopen(phone);
  expect(screen.getByText("Your bookshelf is empty")).toBeOnTheScreen();
});

test("the interface language changes at once", async () => {
  await launch(createPhone());
  await tapText("Interface language");
  await tapText("简体中文");
  expect(screen.getByText("欢迎使用双叶")).toBeOnTheScreen();
});
