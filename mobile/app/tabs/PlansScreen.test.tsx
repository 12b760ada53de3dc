import { screen } from "@testing-library/react-native";
import { unavailableBilling } from "@/services/billing";
import { killAndReopen, meanwhile, openApp, pass, tap, tapText } from "@/test/app";
import { createPhone } from "@/test/phone";

const FREE = "0 of 20 units used";
const PRO = "0 of 2,000 units used";

async function openPlans(phone = createPhone()) {
  await openApp(phone);
  await tapText("Plans");
  return phone;
}

test("each plan shows its allowance and price before purchase", async () => {
  await openPlans();
  expect(screen.getAllByText(/^[\d,]+ units a month$/)).toHaveLength(3);
  expect(screen.getAllByText(/^\$\d+\.99 a month$/)).toHaveLength(3);
});

test("a purchase raises the allowance", async () => {
  const phone = await openPlans();
  phone.willAnswer("Buy");
  await tap("Subscribe to Pro");
  expect(screen.getByText(PRO)).toBeOnTheScreen();
});

test("a cancelled purchase changes nothing", async () => {
  await openPlans();
  await tap("Subscribe to Pro");
  expect(screen.getByText(FREE)).toBeOnTheScreen();
});

test("a purchase that the store fails says so and changes nothing", async () => {
  const phone = await openPlans();
  phone.billing.purchase = unavailableBilling.purchase;
  await tap("Subscribe to Pro");
  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.getByText(FREE)).toBeOnTheScreen();
});

test("a purchase that met a server error is sent again within a minute", async () => {
  const phone = await openPlans();
  phone.server.failWith("server_error", ["/entitlement"]);
  phone.willAnswer("Buy");
  await tap("Subscribe to Pro");
  phone.server.failWith(null);
  await pass(60_000);
  expect(screen.getByText(PRO)).toBeOnTheScreen();
});

test("a purchase that could not reach the server is sent again", async () => {
  const phone = await openPlans();
  await meanwhile(() => phone.link.setUp(false));
  phone.willAnswer("Buy");
  await tap("Subscribe to Pro");
  await meanwhile(() => phone.link.setUp(true));
  expect(screen.getByText(PRO)).toBeOnTheScreen();
});

test("Restore purchases brings back the store's plan", async () => {
  const phone = await openPlans();
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString();
  await phone.billing.setEntitlement({ planId: "pro", periodEnd: tomorrow });
  await tap("Restore purchases");
  expect(screen.getByText(PRO)).toBeOnTheScreen();
});

test("with no store, it shows the allowances and says that purchases are unavailable", async () => {
  await openPlans({ ...createPhone(), billing: unavailableBilling });
  expect(screen.getByText("6,000 units a month")).toBeOnTheScreen();
  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
});

test("offline, it shows the usage that it last knew", async () => {
  const phone = await openPlans();
  await meanwhile(() => phone.link.setUp(false));
  await killAndReopen(phone);
  await tapText("Plans");
  expect(screen.getByText(FREE)).toBeOnTheScreen();
});
