import { create as createAxios } from "axios";
import { openDatabaseAsync } from "expo-sqlite";
import { createDatabase } from "@/database/database";
import { createBackend } from "./backend";
import { unavailableBilling } from "./billing";
import { phoneDialogs } from "./dialogs";
import { type Files, phoneFiles } from "./files";
import { createPhoneNetwork } from "./network";
import { phonePickers } from "./pickers";
import type { Services } from "./services";
import { phoneSharing } from "./sharing";
import { phoneSpeech } from "./speech";
import { phoneSystem } from "./system";

export function createPhoneServices(serverUrl: string, files: Files = phoneFiles): Services {
  const http = createAxios({ baseURL: serverUrl });
  return {
    backend: createBackend(http, files),
    billing: unavailableBilling,
    database: createDatabase(openDatabaseAsync("twinleaf.db")),
    dialogs: phoneDialogs,
    files,
    network: createPhoneNetwork(http),
    pickers: phonePickers,
    sharing: phoneSharing,
    speech: phoneSpeech,
    system: phoneSystem,
  };
}
