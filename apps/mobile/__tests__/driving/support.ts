import { SECOND_MS, TIMING } from "@ride-cargo/core";
import { act } from "@testing-library/react-native";
import { onRender as onMapRender } from "react-native-maps";
import { Stops } from "../../src/components/Stops";
import { modeChosen } from "../../src/state/slices/session";
import { launch, screen, wait } from "../support/app";
import { moveTo } from "../support/hardware";
import { refusal } from "../support/link";
import { makeProvider, PLACES, server, trueTime } from "../support/world";

export const { station } = PLACES;
export const byId = (testId) => screen.getByTestId(testId);
export const bookedIn = (ms) => ({ scheduledAt: new Date(trueTime() + ms).toISOString() });
export const failAlways = (link, call) =>
  (link.weather = (name) => (name === call ? refusal(500, "internal") : undefined));

export async function driveAlong(points, details?) {
  for (const point of points) {
    await wait(SECOND_MS);
    await act(async () => moveTo(point, details));
  }
}

export async function expectQuietPolls(link, call) {
  await wait(SECOND_MS);
  const renders = () => [Stops.mock.calls.length, onMapRender.mock.calls.length];
  const [before, polls] = [renders(), link.calls(call).length];
  expect(before).not.toContain(0);
  await wait(3 * TIMING.pollMs);
  expect(link.calls(call)).toHaveLength(polls + 3);
  expect(renders()).toEqual(before);
}

export async function launchDriver(vehicle?) {
  const provider = await makeProvider(server, { at: null, vehicle });
  return { provider, link: await launch(provider, modeChosen("provider")) };
}
