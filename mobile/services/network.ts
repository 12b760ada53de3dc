import { addEventListener, configure } from "@react-native-community/netinfo";
import type { AxiosInstance } from "axios";
import { send } from "./http";

const HEALTH_TIMEOUT_MS = 10_000;

/** Whether our server can be reached, which is all that "online" means here. */
export interface Network {
  watch(listener: (isOnline: boolean) => void): () => void;
  check(): Promise<boolean>;
}

export function createPhoneNetwork(http: AxiosInstance): Network {
  // NetInfo only says when to look. Its own verdict asks Google, as does Android's, and so is wrong
  // wherever Google is blocked or our server is down.
  configure({ reachabilityShouldRun: () => false });

  function check(): Promise<boolean> {
    return send(http, { url: "/health", timeout: HEALTH_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
  }

  return { check, watch: (listener) => addEventListener(() => void check().then(listener)) };
}
