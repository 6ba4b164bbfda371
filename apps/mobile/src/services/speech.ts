import * as Speech from "expo-speech";
import { duckOthers, prepareAudio, stopDucking } from "./audioSession";
import { reportFault } from "./faults";
import type { SpeechService } from "./types";

/** Counts requests, so that one which was overtaken neither speaks nor raises the music. */
let requests = 0;

async function replaceSpeech(text: string | null) {
  const request = ++requests;
  function finish() {
    if (request === requests) stopDucking();
  }
  function fail(error: Error) {
    // A browser reports a sentence that was cut off as an error.
    if (request === requests) reportFault(error);
    finish();
  }

  // Speech queues.
  await Speech.stop();
  if (text === null || !(await prepareAudio()) || request !== requests) return finish();
  duckOthers().catch(reportFault);
  // Android takes a bare language code.
  Speech.speak(text, { language: "en", onDone: finish, onStopped: finish, onError: fail });
}

export const speech: SpeechService = {
  speak: (text) => void replaceSpeech(text).catch(reportFault),
  stop: () => void replaceSpeech(null).catch(reportFault),
};
