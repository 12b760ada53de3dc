import { addEventListener, configure, refresh } from "@react-native-community/netinfo";

/** Whether our server can be reached, which is all that "online" means here. */
export interface Network {
  watch(listener: (isOnline: boolean) => void): () => void;
  /** Looks again, and tells the listeners even if nothing changed. */
  recheck(): void;
}

export function createPhoneNetwork(serverUrl: string): Network {
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    watch: (listener) =>
      addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
      }),
    recheck: () => void refresh(),
  };
}
