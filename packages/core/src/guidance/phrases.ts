/** The sentences that are spoken. */
import type { RouteStep } from "../schemas/route";

export const ARRIVED = "You have reached your stop";

const ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth"];

const lowerFirst = (text: string) => text.charAt(0).toLowerCase() + text.slice(1);
const upperFirst = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const sideOf = ({ modifier }: RouteStep) => modifier?.match(/left|right/)?.[0];

/** Rounded as a passenger would say it. */
function spokenDistance(metres: number): string {
  const unit = metres < 300 ? 50 : metres < 1000 ? 100 : metres < 3000 ? 500 : 1000;
  const rounded = Math.max(1, Math.round(metres / unit)) * unit;
  if (rounded < 1000) return `${rounded} metres`;
  return rounded === 1000 ? "1 kilometre" : `${rounded / 1000} kilometres`;
}

/** Without the street's name, which takes too long to say between close turns. */
function briefly(step: RouteStep): string {
  const { type, modifier, exit } = step;
  const side = sideOf(step);
  if (type === "arrive") return "you will reach your stop";
  if (type === "exit roundabout") return "leave the roundabout";
  if (type === "roundabout") {
    if (exit === null) return "enter the roundabout";
    const ordinal = ORDINALS[exit - 1];
    return `take ${ordinal ? `the ${ordinal} exit` : `exit ${exit}`} at the roundabout`;
  }
  if (modifier === "uturn") return "make a U-turn";
  if (type === "merge") return "merge";
  if (!side) return "go straight on";
  if (type === "fork") return `keep ${side}`;
  if (type === "off ramp") return `take the exit on the ${side}`;
  return modifier?.startsWith("slight") ? `bear ${side}` : `turn ${modifier}`;
}

export function instruction(step: RouteStep): string {
  if (step.type !== "arrive") return step.text.replace(/\.$/, "");
  const side = sideOf(step);
  return side ? `Your stop is ahead, on the ${side}` : "Your stop is just ahead";
}

export const twoInstructions = (first: RouteStep, second: RouteStep) =>
  `${upperFirst(briefly(first))}, then ${briefly(second)}`;

export const furtherInstruction = (step: RouteStep) => `Then ${briefly(step)}`;

export function advanceNotice(step: RouteStep, metres: number): string {
  const action = step.type === "arrive" ? briefly(step) : lowerFirst(instruction(step));
  return `In ${spokenDistance(metres)}, ${action}`;
}

export const continueFor = (metres: number) => `Continue for ${spokenDistance(metres)}`;
