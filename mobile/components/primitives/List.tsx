import type { ReactElement, ReactNode } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";
import { space, themedStyles } from "@/theme";
import { Tappable } from "./Tappable";

interface ListProps<Item> extends FlatListProps<Item> {
  /** Shown once the data has loaded and is empty. */
  empty?: ReactElement;
}

interface ListRowProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** A button beside the row, which a screen reader could not reach inside it. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function List<Item>({ empty, ...list }: ListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={list.data ? empty : undefined}
      initialNumToRender={8}
      windowSize={7}
      {...list}
      contentContainerStyle={[styles.content, list.contentContainerStyle]}
    />
  );
}

export function ListRow({ onPress, onLongPress, trailing, children }: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.main, Boolean(trailing) && styles.beforeTrailing];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable onPress={onPress} onLongPress={onLongPress} style={style}>
          {children}
        </Tappable>
      ) : (
        <View style={style}>{children}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  main: { flex: 1, gap: space.xs, padding: space.md },
  beforeTrailing: { paddingRight: 0 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
}));
