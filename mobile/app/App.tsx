import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { changeLanguage } from "i18next";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { SheetHost } from "@/components/primitives/SheetHost";
import { ToastHost } from "@/components/primitives/ToastHost";
import { useAwakeWhileBusy, useServerSync } from "@/hooks/useBackgroundWork";
import { createQueryClient } from "@/hooks/useLiveQuery";
import { ServicesContext, useServices } from "@/hooks/useServices";
import type { Services } from "@/services/services";
import { useOverlays } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";
import { DAY_PALETTE, NIGHT_PALETTE, PaletteContext } from "@/theme";
import { CrashScreen } from "./CrashScreen";
import { StackNavigator } from "./navigation/StackNavigator";
import { startUp } from "./startUp";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [queryClient] = useState(() => createQueryClient(services.database));
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => void startUp().then(() => setHasStarted(true)), []);

  if (!hasStarted) return null;
  return (
    <GestureHandlerRootView onLayout={hideSplash}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <Shell />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Shell(): ReactElement {
  const { system } = useServices();
  const uiLang = useSettings((settings) => settings.uiLang);
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  useServerSync();
  useAwakeWhileBusy();
  useEffect(() => void changeLanguage(uiLang), [uiLang]);
  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <PaletteContext value={isDark ? NIGHT_PALETTE : DAY_PALETTE}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <BehindSheet>
          <StackNavigator />
        </BehindSheet>
        <SheetHost />
        <ToastHost />
      </ErrorBoundary>
    </PaletteContext>
  );
}

/** Keeps screen readers inside an open sheet. */
function BehindSheet({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlays((overlays) => overlays.sheet !== null);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
