// `npm run dev`: the dev server in this process, and Expo beside it. When one stops, both do.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { exitOnSetupError } from "../server/setupError";
import { runDevServer } from "./server/devServer";

const { PORT } = await runDevServer().catch(exitOnSetupError);

const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
const expo = spawn(process.execPath, [expoCli, "start", "dev", ...process.argv.slice(2)], {
  stdio: "inherit",
  // The app needs none of Expo's online services, and without them it starts with no internet.
  env: { EXPO_OFFLINE: "1", ...process.env, EXPO_PUBLIC_SERVER_PORT: String(PORT) },
});
expo.on("exit", (code) => process.exit(code));
process.on("exit", () => expo.kill());
