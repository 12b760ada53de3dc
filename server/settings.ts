import { resolve } from "node:path";
import type { Capabilities } from "@twinleaf/core/api";
import { REQUEST_TIMEOUT_MS } from "@twinleaf/core/limits";
import { z } from "zod";
import { SetupError } from "./setupError";
import { engineSettingsSchema } from "./translation/createEngines";

const count = z.coerce.number().int().min(0).max(1_000_000_000);

const addressList = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "is no address or range")));

const settingsSchema = z.object({
  ...engineSettingsSchema.shape,
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  HOST: z.string().default("0.0.0.0"),
  PORT: count.max(65_535).default(4000),
  FILES_DIR: z
    .string()
    .default("data/files")
    .transform((folder) => resolve(folder)),
  FREE_UNITS: count.default(20),
  PLUS_UNITS: count.default(500),
  PRO_UNITS: count.default(2000),
  MAX_UNITS: count.default(6000),
  STORAGE_MEGABYTES: count.default(2000),
  REQUESTS_A_MINUTE: count.min(1).default(6000),
  REQUESTS_AT_ONCE: count.min(1).default(1000),
  NEW_ACCOUNTS_A_DAY: count.default(5000),
  PAGE_TIMEOUT_MS: count
    .min(1)
    .lt(REQUEST_TIMEOUT_MS)
    .default(REQUEST_TIMEOUT_MS - 2000),
  TRUSTED_PROXIES: addressList.optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Allowances = Capabilities["allowances"];

/** A variable that is set to nothing counts as unset. */
export function readSettings(environment: Record<string, unknown>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? "must be set" : undefined),
  });
  if (data) return data;
  const faults = error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new SetupError(`Check these settings. ${faults.join("; ")}`);
}

export function allowancesOf(settings: Settings): Allowances {
  return {
    free: settings.FREE_UNITS,
    plus: settings.PLUS_UNITS,
    pro: settings.PRO_UNITS,
    max: settings.MAX_UNITS,
  };
}
