import type { ReactElement } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radius, space, themedStyles } from "@/theme";
import { AppText, useInterfaceFont } from "./AppText";

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | false;
}

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function Field({ label, error, ...input }: FieldProps): ReactElement {
  const styles = useStyles();
  // A line height pushes the text of a one-line field off centre on iOS.
  const { fontFamily, fontSize } = useInterfaceFont("body");
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...input}
        style={[
          { fontFamily, fontSize },
          styles.input,
          input.multiline && styles.tall,
          Boolean(error) && styles.wrong,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { control, name, ...rest } = props;
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FieldError({ message }: { message?: string | false }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="hint" tone="danger">
      {message}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
    color: colors.text,
  },
  tall: { minHeight: 112, paddingTop: space.md, paddingBottom: space.md, textAlignVertical: "top" },
  wrong: { borderColor: colors.danger },
}));
