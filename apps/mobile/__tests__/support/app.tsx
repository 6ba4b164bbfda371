/** The real App and navigator, talking to the stand-in server. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/App";
import { createPhoneServices } from "../../src/services/phoneServices";
import { signedIn } from "../../src/state/events";
import { openStore } from "../../src/state/store";
import { setBuild } from "./hardware";
import type { Link } from "./link";
import { newLink, pass, settle } from "./world";

let mockLink: Link;
jest.mock("../../src/services/apiClient", () => {
  const actual = jest.requireActual("../../src/services/apiClient");
  return {
    ...actual,
    createApiClient: (url) =>
      url === "http://server.test" ? mockLink.connect() : actual.createApiClient(url),
  };
});

export { screen };

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 800 } } };
const MAP_SCREENS = /^((home|provider-home|order-tracking)-screen|job-map)$/;

/** Lets renders and the calls that they start run their course, as a phone would lay them out. */
export async function idle() {
  for (let round = 0; round < 2; round += 1) {
    await act(settle);
    for (const view of screen.queryAllByTestId(MAP_SCREENS)) fireEvent(view, "layout", LAYOUT);
  }
  await act(settle);
}

export async function wait(ms: number) {
  await act(() => pass(ms));
  await idle();
}

export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await idle();
}

export async function relaunch() {
  screen.unmount();
  render(<App />);
  await idle();
}

/** Launches as a guest, or as `person` with whatever `actions` left saved. */
export async function launch(person?, ...actions) {
  mockLink = await newLink();
  setBuild({ apiUrl: "http://server.test", hasMapsKey: { ios: true, android: true } });
  await AsyncStorage.clear();
  if (person) {
    const store = await openStore(createPhoneServices(mockLink.url));
    store.dispatch(signedIn({ token: person.token, user: await person.call("me") }));
    actions.forEach((action) => store.dispatch(action));
    await settle();
  }
  render(<App />);
  await idle();
  return mockLink;
}

let consoleError: jest.SpyInstance;

/** What React has logged so far. Any that a test doesn't take fails it. */
export const takeRenderErrors = () => consoleError.mock.calls.splice(0);

beforeEach(() => {
  consoleError = jest.spyOn(console, "error");
});
afterEach(() => {
  const errors = consoleError.mock.calls;
  consoleError.mockRestore();
  expect(errors).toEqual([]);
});
