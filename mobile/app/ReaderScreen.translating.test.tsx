import { screen } from "@testing-library/react-native";
import { changeDocument } from "@/database/documents";
import { changeSettings } from "@/stores/settingsStore";
import {
  button,
  meanwhile,
  openReader,
  openTranslatedPage,
  pass,
  restOnPage,
  slide,
  tap,
  tapText,
} from "@/test/app";
import { addTerm, inChinese } from "@/test/samples";

const chip = (status) => screen.getByLabelText(`This page: ${status}`);
const plansReason = () => screen.queryByText(/not have enough units/);

async function chooseMode(mode) {
  await tap(/^Translation mode/);
  await tapText(mode);
}

describe("spending units", () => {
  test("the page that is rested on is translated", async () => {
    await openTranslatedPage();
    expect(screen.getByText(inChinese("Nobody came."))).toBeOnTheScreen();
  });

  test("flicking through pages spends nothing", async () => {
    const { phone } = await openReader();
    for (let turn = 0; turn < 3; turn++) {
      await pass(600);
      await tap("Next page");
    }
    expect(phone.usedUnits()).toBe(0);
  });

  test("dragging the slider spends nothing", async () => {
    const { phone } = await openReader();
    await slide("Page", "slidingStart", 0);
    await slide("Page", "valueChange", 2);
    await pass(5000);
    expect(phone.usedUnits()).toBe(0);
  });

  test("nothing is spent while a mode is being chosen", async () => {
    const { phone } = await openReader();
    await tap(/^Translation mode/);
    await pass(5000);
    expect(phone.usedUnits()).toBe(0);
  });

  test("leaving in the middle of a request keeps its result, charged once", async () => {
    const { phone } = await openReader();
    const release = phone.link.holdReplies();
    await restOnPage();
    await tap("Back");
    await meanwhile(release);
    await tapText("Report");
    await restOnPage();
    expect(chip("Ready")).toBeOnTheScreen();
    expect(phone.sentTo("/translate")).toHaveLength(1);
  });

  test("Smart, Advanced, Smart, then a new term and Translate again cost 1, 2, 0 and 1", async () => {
    const { phone } = await openTranslatedPage();
    const totals = [phone.usedUnits()];
    await chooseMode("Advanced");
    await tap("Translate again · 2 units");
    totals.push(phone.usedUnits());
    await chooseMode("Smart");
    await restOnPage();
    totals.push(phone.usedUnits());
    await meanwhile(() => addTerm(phone, "bank", "河岸"));
    await tap("Translate again · 1 unit");
    totals.push(phone.usedUnits());
    expect(totals).toEqual([1, 3, 3, 4]);
  });
});

describe("preparing the next page", () => {
  test("it starts after three seconds on a ready page", async () => {
    await openTranslatedPage();
    await pass(2900);
    expect(screen.getByText("Next: Not translated")).toBeOnTheScreen();
    await pass(100);
    expect(screen.getByText("Next: Ready")).toBeOnTheScreen();
  });

  test("it goes only one page ahead", async () => {
    const { phone } = await openTranslatedPage();
    await pass(10_000);
    await pass(10_000);
    expect(phone.usedUnits()).toBe(2);
  });

  test("it can be turned off", async () => {
    changeSettings({ autoPrepare: false });
    const { phone } = await openTranslatedPage();
    await pass(10_000);
    expect(phone.usedUnits()).toBe(1);
  });

  test("it never opens Plans", async () => {
    const { phone } = await openTranslatedPage();
    phone.server.state.accounts[0].usedUnits = 20;
    await pass(10_000);
    expect(plansReason()).toBeNull();
    expect(screen.getByText("Next: Not translated")).toBeOnTheScreen();
  });
});

describe("when a page cannot be translated", () => {
  test("the chip gives the reason, and Retry carries on", async () => {
    const { phone } = await openReader();
    phone.server.failWith("timeout");
    await restOnPage();
    phone.server.failWith(null);
    await tap("Timed out · Retry");
    expect(chip("Ready")).toBeOnTheScreen();
  });

  test("a failure to translate again leaves the page ready, and is said once", async () => {
    const { phone } = await openTranslatedPage();
    phone.server.failWith("timeout");
    await chooseMode("Advanced");
    await tap("Translate again · 2 units");
    expect(chip("Ready")).toBeOnTheScreen();
    expect(screen.getByText(/^Timed out/)).toBeOnTheScreen();
  });

  test("a failed page is not tried again and again", async () => {
    const { phone } = await openReader();
    phone.server.failWith("server_error");
    await restOnPage();
    await pass(10_000);
    expect(phone.sentTo("/translate")).toHaveLength(1);
  });

  test("offline, it waits and carries on when the connection returns", async () => {
    const { phone } = await openReader();
    await meanwhile(() => phone.link.setUp(false));
    await restOnPage();
    expect(chip("Connect to translate")).toBeOnTheScreen();
    await meanwhile(() => phone.link.setUp(true));
    await restOnPage();
    expect(chip("Ready")).toBeOnTheScreen();
  });

  test("a model that is still being fetched is waited for", async () => {
    const { phone } = await openReader();
    phone.server.failWith("engine_preparing");
    await restOnPage();
    expect(chip("Preparing language")).toBeOnTheScreen();
    phone.server.failWith(null);
    await pass(1000);
    expect(chip("Ready")).toBeOnTheScreen();
  });

  test("the same source and target language gives a warning and no request", async () => {
    const { phone, documentId } = await openReader();
    await meanwhile(() => changeDocument(phone.database, documentId, { targetLang: "en" }));
    await restOnPage();
    expect(screen.getByText(/already in English/)).toBeOnTheScreen();
    expect(phone.sentTo("/translate")).toEqual([]);
  });
});

describe("with no units left", () => {
  let phone;
  beforeEach(async () => {
    ({ phone } = await openReader());
    phone.server.state.accounts[0].usedUnits = 20;
    await restOnPage();
  });

  test("Plans opens with the reason", () => {
    expect(plansReason()).toBeOnTheScreen();
  });

  test("buying a plan leads back to the page, which is then translated", async () => {
    phone.willAnswer("Buy");
    await tap("Subscribe to Plus");
    await restOnPage();
    expect(chip("Ready")).toBeOnTheScreen();
  });

  test("the source can be read on without Plans opening again", async () => {
    await tap("Back");
    await tap("Next page");
    await restOnPage();
    expect(screen.getByText("The second page.")).toBeOnTheScreen();
  });
});

describe("modes", () => {
  test("after a change of mode, the page says which translation it still shows", async () => {
    await openTranslatedPage();
    await chooseMode("Advanced");
    await restOnPage();
    expect(screen.getByText(/This is the Smart translation/)).toBeOnTheScreen();
  });

  test("a mode that the server has no engine for cannot be chosen", async () => {
    const { phone } = await openReader();
    phone.server.state.capabilities = { ...phone.server.state.capabilities, modes: ["smart"] };
    await tap(/^Translation mode/);
    expect(button(/^Visual/)).toBeDisabled();
  });
});
