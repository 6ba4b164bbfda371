import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import accepted from "../../assets/sounds/accepted.wav";
import arrived from "../../assets/sounds/arrived.wav";
import cancelled from "../../assets/sounds/cancelled.wav";
import newOrder from "../../assets/sounds/new-order.wav";
import { prepareAudio } from "./audioSession";
import { reportFault } from "./faults";
import type { SoundName, SoundService } from "./types";

const SOURCES: Record<SoundName, number> = { newOrder, cancelled, accepted, arrived };
const players: Partial<Record<SoundName, AudioPlayer>> = {};

async function play(name: SoundName) {
  if (!(await prepareAudio())) return;
  // A player that has finished stays at its end.
  await players[name]?.seekTo(0);
  (players[name] ??= createAudioPlayer(SOURCES[name])).play();
}

export const sound: SoundService = { play: (name) => void play(name).catch(reportFault) };
