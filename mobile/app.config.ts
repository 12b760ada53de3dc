import type { ConfigContext } from "expo/config";

/** The settings are in app.json. A release built without its server's address could do nothing. */
export default function checkedConfig({ config }: ConfigContext): ConfigContext["config"] {
  if (!/^https:\/\/.*[^/]$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? "")) {
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to the server's https address, with no final slash.",
    );
  }
  return config;
}
