/** When each sentence is due. */
import { isMoving } from "./fix";
import {
  advanceNotice,
  ARRIVED,
  continueFor,
  furtherInstruction,
  instruction,
  twoInstructions,
} from "./phrases";
import type { MeasuredRoute } from "./prepareRoute";

/** A stretch of road: so many seconds of driving, and at least so many metres. */
type Stretch = { seconds: number; metres: number };
const NOTICE: Stretch = { seconds: 35, metres: 300 };
const INSTRUCTION: Stretch = { seconds: 8, metres: 60 };
/** Between a notice and its instruction. */
const PAUSE: Stretch = { seconds: 4, metres: 80 };
const CLOSE_TURNS: Stretch = { seconds: 5, metres: 60 };
/** From here an instruction no longer waits for the voice to finish. */
const LAST_CHANCE: Stretch = { seconds: 2, metres: 35 };
/** Any shorter, and "Continue for…" would run into the notice of the next turn. */
const LONG_ROAD: Stretch = { seconds: 70, metres: 1400 };

/** About 150 words a minute. */
const MS_A_CHARACTER = 75;

const metresOf = ({ seconds, metres }: Stretch, speedMps: number) =>
  Math.max(metres, seconds * speedMps);

const speakingMs = (sentence: string) => sentence.length * MS_A_CHARACTER;

/** The last step for which each kind of sentence was said. */
export interface Spoken {
  continued: number;
  noticed: number;
  instructed: number;
  arrived: boolean;
  /** When the last sentence should be over; null before the first. */
  endsAt: number | null;
}

export const NOTHING_SPOKEN: Spoken = {
  continued: 0,
  noticed: 0,
  instructed: 0,
  arrived: false,
  endsAt: null,
};

interface Situation {
  at: number;
  alongM: number;
  stepIndex: number;
  speedMps: number;
  arrived: boolean;
}

interface Sentence {
  text: string;
  covers: Partial<Spoken>;
  urgent?: boolean;
}

/** A roundabout's exit is named on the way in. Said again inside, it would point at a nearer one. */
const stepAfter = ({ steps }: MeasuredRoute, index: number) =>
  steps[index]?.type === "roundabout" && steps[index + 1]?.type === "exit roundabout"
    ? index + 2
    : index + 1;

const followsClosely = ({ stepAtM }: MeasuredRoute, index: number, speedMps: number) =>
  (stepAtM[index] ?? Infinity) - (stepAtM[index - 1] ?? 0) <= metresOf(CLOSE_TURNS, speedMps);

/** The manoeuvre after `index`, if it comes too soon to be announced by itself. */
export function closeStepAfter(route: MeasuredRoute, index: number, speedMps: number) {
  const next = stepAfter(route, index);
  return followsClosely(route, next, speedMps) ? next : null;
}

/** What to do now. Every manoeuvre gets exactly one. */
function dueInstruction(route: MeasuredRoute, spoken: Spoken, now: Situation): Sentence | null {
  const { stepIndex, speedMps } = now;
  const index = stepAfter(route, Math.max(spoken.instructed, stepIndex - 1));
  const step = route.steps[index];
  const toStepM = (route.stepAtM[index] ?? Infinity) - now.alongM;
  if (!step || toStepM > metresOf(INSTRUCTION, speedMps)) return null;

  const urgent = toStepM <= metresOf(LAST_CHANCE, speedMps);
  const upTo = (instructed: number, text: string) => ({ text, covers: { instructed }, urgent });
  if (index > stepIndex)
    return followsClosely(route, index, speedMps) ? upTo(index, furtherInstruction(step)) : null;
  const thenIndex = closeStepAfter(route, index, speedMps);
  const then = thenIndex !== null && route.steps[thenIndex];
  return then ? upTo(thenIndex, twoInstructions(step, then)) : upTo(index, instruction(step));
}

/** A compass direction helps only a driver who has yet to set off. */
function dueDeparture({ steps: [step] }: MeasuredRoute, spoken: Spoken, now: Situation) {
  const atStart = now.alongM < INSTRUCTION.metres && !isMoving(now.speedMps);
  return step && atStart && spoken.endsAt === null ? { text: instruction(step), covers: {} } : null;
}

/** What lies further ahead, if there is time to say it before the instruction. */
function dueNotice(route: MeasuredRoute, spoken: Spoken, now: Situation): Sentence | null {
  const { stepIndex, speedMps } = now;
  const step = route.steps[stepIndex];
  const announced = Math.max(spoken.noticed, spoken.instructed, stepIndex - 1);
  if (!step || stepAfter(route, announced) > stepIndex) return null;

  const toStepM = (route.stepAtM[stepIndex] ?? 0) - now.alongM;
  if (toStepM > metresOf(LONG_ROAD, speedMps) && spoken.continued < stepIndex)
    return { text: continueFor(toStepM), covers: { continued: stepIndex } };
  if (toStepM > metresOf(NOTICE, speedMps)) return null;

  const text = advanceNotice(step, toStepM);
  const needed = { seconds: speakingMs(text) / 1000 + PAUSE.seconds, metres: PAUSE.metres };
  const fits = toStepM - metresOf(INSTRUCTION, speedMps) >= metresOf(needed, speedMps);
  return fits ? { text, covers: { noticed: stepIndex } } : null;
}

function dueSentence(route: MeasuredRoute, spoken: Spoken, now: Situation): Sentence | null {
  if (now.arrived) return spoken.arrived ? null : { text: ARRIVED, covers: { arrived: true } };
  return (
    dueInstruction(route, spoken, now) ??
    dueDeparture(route, spoken, now) ??
    dueNotice(route, spoken, now)
  );
}

export function speak(route: MeasuredRoute, spoken: Spoken, now: Situation) {
  const sentence = dueSentence(route, spoken, now);
  const speaking = spoken.endsAt !== null && now.at < spoken.endsAt;
  if (!sentence || (speaking && !sentence.urgent)) return { speech: null, spoken };
  const endsAt = now.at + speakingMs(sentence.text);
  return { speech: sentence.text, spoken: { ...spoken, ...sentence.covers, endsAt } };
}
