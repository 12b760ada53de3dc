import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BookshelfScreen } from "@/app/tabs/BookshelfScreen";
import { GlossaryScreen } from "@/app/tabs/GlossaryScreen";
import { NotesScreen } from "@/app/tabs/NotesScreen";
import { PlansScreen } from "@/app/tabs/PlansScreen";
import { SettingsScreen } from "@/app/tabs/SettingsScreen";
import { Icon, useInterfaceFont } from "@/components/primitives";
import { useOpenedFiles } from "@/hooks/useBackgroundWork";
import { usePalette } from "@/theme";
import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 56;

const ICONS = {
  Bookshelf: "library",
  Notes: "bookmarks",
  Glossary: "language",
  Plans: "leaf",
  Settings: "settings",
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const labelFont = useInterfaceFont("tab");
  const insets = useSafeAreaInsets();
  useOpenedFiles();

  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: labelFont,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            tone={focused ? "accent" : "secondary"}
          />
        ),
      })}
    >
      <Tabs.Screen name="Bookshelf" component={BookshelfScreen} />
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Glossary" component={GlossaryScreen} />
      <Tabs.Screen name="Plans" component={PlansScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
