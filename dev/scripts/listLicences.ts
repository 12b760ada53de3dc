// Lists the app's libraries for its licences screen: `npx tsx dev/scripts/listLicences.ts`.
import { writeFile } from "node:fs/promises";
import app from "../../mobile/package.json";
import lock from "../../package-lock.json";

const installed = lock.packages as Record<string, { license?: string } | undefined>;

const licences = Object.keys(app.dependencies)
  .filter((name) => !name.startsWith("@twinleaf/"))
  .map((name) => {
    const library = installed[`mobile/node_modules/${name}`] ?? installed[`node_modules/${name}`];
    return [name, library?.license];
  });

const json = JSON.stringify(Object.fromEntries(licences), null, 2);
await writeFile("mobile/assets/licences.json", `${json}\n`);
