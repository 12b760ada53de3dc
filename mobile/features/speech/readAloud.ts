import { withoutAnchors } from "@twinleaf/core/anchors";
import { type Block, isTranslatable } from "@twinleaf/core/blocks";
import { t } from "i18next";
import type { StoredPage } from "@/database/pages";
import { splitSentences } from "@/features/reading/sentences";
import { blockText, type PageLanguages } from "@/features/reading/blockText";
import type { Services } from "@/services/services";
import { setSpeaking } from "@/stores/activityStore";
import { showToast } from "@/stores/overlayStore";
import { type Side, useSettings } from "@/stores/settingsStore";
import { voiceFor } from "./voices";

let currentReading: AbortController | null = null;

/** Reads one side of a page block by block, each in the voice of its own language. */
export async function readAloud(
  services: Services,
  page: StoredPage,
  side: Side,
  languages: PageLanguages,
): Promise<void> {
  const { speech } = services;
  stopReading(services);
  currentReading = new AbortController();
  const { signal } = currentReading;
  try {
    const voices = await speech.listVoices();
    for (const block of page.blocks.filter(isSpoken)) {
      if (signal.aborted) return;
      const translation = side === "translation" ? page.translation?.blocks[block.id] : undefined;
      const { text, language } = blockText(block, translation, languages);
      const voice = voiceFor(language, voices);
      if (!voice) {
        showToast(t("reader.noVoice"));
        continue;
      }
      setSpeaking({ side, blockId: block.id });
      for (const utterance of utterancesOf(withoutAnchors(text), speech.maxTextLength)) {
        if (signal.aborted) return;
        await speech.speak(utterance, voice, useSettings.getState().speechRate);
      }
    }
  } catch {
    // Android lists voices that it has not downloaded, and fails only when one is used.
    showToast(t("reader.noVoice"));
  } finally {
    if (!signal.aborted) stopReading(services);
  }
}

export function stopReading({ speech }: Services): void {
  if (!currentReading) return;
  currentReading.abort();
  currentReading = null;
  setSpeaking(null);
  void speech.stop();
}

/** A table's numbers have nothing to translate, but a listener needs them. */
function isSpoken(block: Block): boolean {
  return isTranslatable(block) || block.role === "tableCell";
}

function utterancesOf(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const fittingPiece = new RegExp(`.{1,${maxLength}}`, "gs");
  return splitSentences(text).flatMap((sentence) => sentence.match(fittingPiece) ?? []);
}
