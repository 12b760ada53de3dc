import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AxiosInstance } from "axios";
import { failureCodeOf } from "./failures";
import { send } from "./http";
import { singleFlight } from "./singleFlight";

const STORAGE_KEY = "appUserId";

export interface Account {
  /** Null until the server has been reached once. */
  storedId(): Promise<string | null>;
  /** Runs a request as this phone's account. If the server knows none, a new one is made. */
  signedIn<Reply>(request: (accountId: string) => Promise<Reply>): Promise<Reply>;
  onReplaced(listener: () => void): () => void;
}

export function createAccount(http: AxiosInstance): Account {
  const listeners = new Set<() => void>();
  const oneAtATime = singleFlight<string>();
  const storedId = (): Promise<string | null> => AsyncStorage.getItem(STORAGE_KEY);

  function idOtherThan(unknownId: string | null): Promise<string> {
    return oneAtATime(String(unknownId), async () => {
      const stored = await storedId();
      if (stored && stored !== unknownId) return stored;

      // Without a body, axios labels a POST as a form.
      const request = { method: "POST", url: "/accounts", data: {} };
      const { accountId } = await send<{ accountId: string }>(http, request);
      await AsyncStorage.setItem(STORAGE_KEY, accountId);
      if (stored) listeners.forEach((listener) => listener());
      return accountId;
    });
  }

  return {
    storedId,
    async signedIn(request) {
      const accountId = await idOtherThan(null);
      try {
        return await request(accountId);
      } catch (error) {
        if (failureCodeOf(error) !== "unknown_account") throw error;
        return request(await idOtherThan(accountId));
      }
    },
    onReplaced(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
