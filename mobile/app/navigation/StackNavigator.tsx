import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ContentsScreen } from "@/app/ContentsScreen";
import { DetailsScreen } from "@/app/DetailsScreen";
import { ExportScreen } from "@/app/ExportScreen";
import { FindScreen } from "@/app/FindScreen";
import { GlossaryImportScreen } from "@/app/GlossaryImportScreen";
import { LicencesScreen } from "@/app/LicencesScreen";
import { NoteEditorScreen } from "@/app/NoteEditorScreen";
import { OutOfUnitsScreen } from "@/app/OutOfUnitsScreen";
import { ReaderScreen } from "@/app/ReaderScreen";
import { TermEditorScreen } from "@/app/TermEditorScreen";
import { WelcomeScreen } from "@/app/WelcomeScreen";
import { closeSheet } from "@/stores/overlayStore";
import { useSettings } from "@/stores/settingsStore";
import { NIGHT_PALETTE, type Palette, usePalette } from "@/theme";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

function navigationTheme(palette: Palette): Theme {
  const { accent, background, surface, text, divider, danger } = palette;
  return {
    ...DefaultTheme,
    dark: palette === NIGHT_PALETTE,
    colors: {
      primary: accent,
      background,
      card: surface,
      text,
      border: divider,
      notification: danger,
    },
  };
}

export function StackNavigator(): ReactElement {
  const onboarded = useSettings((settings) => settings.onboarded);
  return (
    <NavigationContainer theme={navigationTheme(usePalette())} onStateChange={closeSheet}>
      {/* A swipe across the screen turns pages, so only one from the edge goes back. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Reader" component={ReaderScreen} />
            <Stack.Screen name="Contents" component={ContentsScreen} />
            <Stack.Screen name="Find" component={FindScreen} />
            <Stack.Screen name="Details" component={DetailsScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="GlossaryImport" component={GlossaryImportScreen} />
            <Stack.Screen name="OutOfUnits" component={OutOfUnitsScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
              <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
              <Stack.Screen name="TermEditor" component={TermEditorScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
