import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { importDocuments } from "@/features/importing/chooseImports";
import { reportFailure } from "@/features/prompts";
import { keepInSync } from "@/features/sync/syncWithServer";
import { useActivity } from "@/stores/activityStore";
import { useIsAppActive } from "./useIsAppActive";
import { useServices } from "./useServices";

/** Keeps the phone and the server in step while the app is in the foreground. */
export function useServerSync(): void {
  const services = useServices();
  const isAppActive = useIsAppActive();
  useEffect(() => (isAppActive ? keepInSync(services) : undefined), [services, isAppActive]);
}

/** Imports each file that another app opens in Twinleaf, and shows it arriving. */
export function useOpenedFiles(): void {
  const services = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      services.pickers.onFileOpened((pick) => {
        navigation.navigate("Tabs", { screen: "Bookshelf" }, { pop: true });
        importDocuments(services, pick).catch(reportFailure);
      }),
    [services, navigation],
  );
}

/** A phone that locks itself would cut off an upload or the voice. */
export function useAwakeWhileBusy(): void {
  const { system } = useServices();
  const isBusy = useActivity(
    ({ speaking, uploads }) =>
      speaking !== null || Object.values(uploads).some((share) => share !== undefined),
  );
  useEffect(() => {
    if (!isBusy) return;
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system, isBusy]);
}
