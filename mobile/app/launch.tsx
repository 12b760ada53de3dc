import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Services } from "@/services/services";
import { App } from "./App";

/** Each entry starts the same app here, with the services it chooses. */
export function launch(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
