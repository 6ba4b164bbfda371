/** How the app's sounds and speech share the speaker with the driver's music. */
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import silence from "../../assets/sounds/silence.wav";

let configured: Promise<void> | undefined;
let silentPlayer: AudioPlayer | undefined;

/** Resolves to whether anything can be heard. */
export async function prepareAudio() {
  // By default iOS obeys the ring switch, and stops the music for good.
  await (configured ??= setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  }));
  return true;
}

/**
 * Only a player lowers the music and lets it rise again: expo-speech takes no audio focus on
 * Android, and never gives the session up on iOS. So silence plays under the voice.
 */
export async function duckOthers() {
  // A player that has finished stays at its end.
  const rewound = silentPlayer?.seekTo(0);
  silentPlayer ??= createAudioPlayer(silence);
  silentPlayer.loop = true;
  silentPlayer.play();
  await rewound;
}

export function stopDucking() {
  if (!silentPlayer) return;
  // A player that a call or the background interrupted is resumed afterwards, and must then run out.
  silentPlayer.loop = false;
  silentPlayer.pause();
}
