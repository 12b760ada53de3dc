import Constants from "expo-constants";
import { Platform } from "react-native";
import { launch } from "@/app/launch";
import { createPhoneServices } from "@/services/phoneServices";
import type { Services } from "@/services/services";
import { createBrowserServices } from "./browser/browserServices";
import { createFakeBilling } from "./fakeBilling";

const port = process.env.EXPO_PUBLIC_SERVER_PORT;

/** The server runs on the computer that served the app, so a phone finds it with no editing. */
function servicesForPhone(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createPhoneServices(`http://${hostname}:${port}`);
}

/** An exported preview is told its server's address by whoever opens it: `?server=…`. */
function servicesForBrowser(): Services {
  const named = new URLSearchParams(location.search).get("server");
  return createBrowserServices(named ?? `http://${location.hostname}:${port}`);
}

const base = Platform.OS === "web" ? servicesForBrowser() : servicesForPhone();
const services = { ...base, billing: createFakeBilling(base.dialogs) };

// For the debugger's console, and for the bench, which fills the database through it.
Object.assign(globalThis, { twinleaf: services });
launch(services);
