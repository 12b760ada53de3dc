import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

export interface SheetRequest {
  title: string;
  content: ReactElement;
  /** A sheet that offers a choice closes with Cancel, and any other with Done. */
  closesWith: "cancel" | "done";
}

export interface ToastRequest {
  message: string;
  onUndo?: () => Promise<void>;
}

/** What floats above the screens: one sheet and one toast at a time. */
interface Overlays {
  sheet: SheetRequest | null;
  toast: ToastRequest | null;
}

export const useOverlays = create<Overlays>()(() => ({ sheet: null, toast: null }));

export function openSheet(sheet: SheetRequest): void {
  Keyboard.dismiss();
  useOverlays.setState({ sheet });
}

export function closeSheet(): void {
  useOverlays.setState({ sheet: null });
}

export function showToast(message: string, onUndo?: ToastRequest["onUndo"]): void {
  useOverlays.setState({ toast: { message, onUndo } });
}

export function hideToast(): void {
  useOverlays.setState({ toast: null });
}
