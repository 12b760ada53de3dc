import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "@/features/prompts";
import { useServices } from "./useServices";

/** Asks before a form with unsaved typing is left. Gives the way to leave once it is saved. */
export function useLeaveGuard(hasUnsavedTyping: boolean): () => void {
  const services = useServices();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedTyping, async ({ data }) => {
    const mayLeave = isFinished.current || (await confirmDiscard(services));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    // A second tap on Save would otherwise leave the screen beneath as well.
    if (isFinished.current) return;
    isFinished.current = true;
    navigation.goBack();
  };
}
