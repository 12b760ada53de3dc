import { create } from "zustand";
import type { FailureCode } from "@/services/failures";
import type { Side } from "./settingsStore";

export type PageJob =
  | { state: "recognizing" | "translating" | "preparingEngine" }
  | { state: "failed"; failure: FailureCode };

/** What is in flight. None of it outlives the app's process. */
interface Activity {
  isOnline: boolean;
  /** The share sent of each upload, by document id. */
  uploads: Partial<Record<string, number>>;
  /** By page id. */
  pageJobs: Partial<Record<string, PageJob>>;
  isSliderHeld: boolean;
  speaking: { side: Side; blockId: string } | null;
}

export const useActivity = create<Activity>()(() => ({
  isOnline: true,
  uploads: {},
  pageJobs: {},
  isSliderHeld: false,
  speaking: null,
}));

export function setOnline(isOnline: boolean): void {
  useActivity.setState({ isOnline });
}

export function setUploadProgress(documentId: string, share: number | undefined): void {
  useActivity.setState(({ uploads }) => ({ uploads: { ...uploads, [documentId]: share } }));
}

export function setPageJob(pageId: string, job: PageJob | undefined): void {
  useActivity.setState(({ pageJobs }) => ({ pageJobs: { ...pageJobs, [pageId]: job } }));
}

export function setSliderHeld(isSliderHeld: boolean): void {
  useActivity.setState({ isSliderHeld });
}

export function setSpeaking(speaking: Activity["speaking"]): void {
  useActivity.setState({ speaking });
}
