/** Short forms of what the tests of forms and ordering do most. */
import { act, fireEvent } from "@testing-library/react-native";
import { SECOND_MS } from "@ride-cargo/core";
import { idle, screen, tap, wait } from "./app";

export const expectScreen = (name) =>
  expect(screen.getByTestId(`${name}-screen`)).toBeOnTheScreen();
export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const button = (name) => screen.getByRole("button", { name });
export const field = (label) => screen.getByLabelText(label);

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await idle();
}

export async function openTab(name) {
  fireEvent.press(screen.getByText(name));
  await idle();
}

export async function search(text) {
  await type("Address or place", text);
  await wait(SECOND_MS);
}

export async function chooseDropoff({ label }) {
  await tap(/^To\b/);
  await search(label);
  await tap(label);
}

/** Lets the calls that `link` holds go on. */
export async function release(link) {
  act(() => link.release());
  await idle();
}

/** A fault that answers in the server's place, with what the stand-in has no data for. */
export const answer = (body, status = 200) => ({
  status,
  type: "application/json",
  text: JSON.stringify(body),
});
