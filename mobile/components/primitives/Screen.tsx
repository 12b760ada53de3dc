import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, space, themedStyles } from "@/theme";

interface ScreenProps {
  /** The tab bar then keeps clear of the home indicator in the screen's place. */
  isTab?: boolean;
  /** Takes a tablet's whole width, where most screens keep to a column. */
  isWide?: boolean;
  children?: ReactNode;
}

export function Screen({ isTab, isWide, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.body, !isWide && styles.column]}>{children}</View>
    </View>
  );
}

/** The scrolling body of a form or of a screen of cards. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroll}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, width: "100%", alignSelf: "center" },
  column: { maxWidth: COLUMN_WIDTH + 2 * space.lg },
  scroll: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.md },
}));
