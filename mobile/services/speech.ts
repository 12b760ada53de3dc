import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from "expo-speech";
import { Platform } from "react-native";

export interface Voice {
  identifier: string;
  /** A tag such as `en-US`. */
  language: string;
}

export interface Speech {
  maxTextLength: number;
  listVoices(): Promise<Voice[]>;
  /** Resolves when the text has been spoken or stopped. */
  speak(text: string, voice: Voice, rate: number): Promise<void>;
  stop(): Promise<void>;
}

/** Above normal, iOS speeds up far faster than the number says: 2 is its very fastest. */
function iosRate(rate: number): number {
  return rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

export const phoneSpeech: Speech = {
  maxTextLength: maxSpeechInputLength,
  async listVoices() {
    const voices = await getAvailableVoicesAsync();
    // Android also lists voices that send the text to Google, and are silent offline.
    return voices.filter((voice) => !voice.identifier.endsWith("-network"));
  },
  speak: (text, voice, rate) =>
    new Promise((resolve, reject) => {
      speak(text, {
        rate: Platform.OS === "ios" ? iosRate(rate) : rate,
        language: voice.language,
        // Given only a language, iOS takes the voice its owner chose, but Android may take any.
        voice: Platform.OS === "android" ? voice.identifier : undefined,
        // The app's own audio session is muted by an iPhone's silent switch.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stop,
};
