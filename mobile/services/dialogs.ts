import { Alert } from "react-native";

export interface Question<Answer extends string> {
  title: string;
  message: string;
  cancelLabel: string;
  /** Two at most: Android shows three buttons. */
  answers: { id: Answer; label: string; isDestructive?: boolean }[];
}

export interface Dialogs {
  /** Null where the question is cancelled. */
  ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null>;
}

export const phoneDialogs: Dialogs = {
  ask: ({ title, message, cancelLabel, answers }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(null);
      const buttons = answers.map(({ id, label, isDestructive }) => ({
        text: label,
        style: isDestructive ? ("destructive" as const) : ("default" as const),
        onPress: () => resolve(id),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: "cancel", onPress: cancel }, ...buttons],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
