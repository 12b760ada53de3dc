import type { Database } from "@/database/database";
import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { Dialogs } from "./dialogs";
import type { Files } from "./files";
import type { Network } from "./network";
import type { Pickers } from "./pickers";
import type { Sharing } from "./sharing";
import type { Speech } from "./speech";
import type { System } from "./system";

/** All that the app needs from outside itself. An entry hands these in. */
export interface Services {
  backend: Backend;
  billing: Billing;
  database: Database;
  dialogs: Dialogs;
  files: Files;
  network: Network;
  pickers: Pickers;
  sharing: Sharing;
  speech: Speech;
  system: System;
}
