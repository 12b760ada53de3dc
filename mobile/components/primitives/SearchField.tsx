import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { radius, space, themedStyles, TOUCH_TARGET, usePalette } from "@/theme";
import { useInterfaceFont } from "./AppText";
import { Icon, IconButton } from "./Icon";

// SQLite refuses a very long pattern.
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontFamily, fontSize } = useInterfaceFont("body");
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} tone="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().secondary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[{ fontFamily, fontSize }, styles.input]}
      />
      {query !== "" && (
        <IconButton
          name="close-circle"
          size={20}
          tone="secondary"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    color: colors.text,
  },
}));
