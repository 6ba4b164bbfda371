/** A phone that runs the app's real store and client, on hardware that the test works. */
import { randomUUID } from "node:crypto";
import type { Fix, Point, Session } from "@ride-cargo/core";
import { TINY_JPEG } from "../../../server/__tests__/support/photo";
import { createLocalPush } from "../../src/services/push";
import type { LocationProblem, Services } from "../../src/services/types";
import { modeChosen } from "../../src/state/slices/session";
import { acceptOrder } from "../../src/state/thunks/trips";
import { switchOnline } from "../../src/state/thunks/position";
import { signedIn } from "../../src/state/events";
import { startTasks } from "../../src/state/tasks";
import { openStore, type AppStore } from "../../src/state/store";
import {
  atEnd,
  makeCustomer,
  makeOrder,
  makeProvider,
  newLink,
  PLACES,
  server,
  settle,
} from "./world";

export const pointOf = ({ lat, lng }: Point) => ({ lat, lng });

function listeners<T>() {
  const all = new Set<(value: T) => void>();
  return {
    add: (listener: (value: T) => void) => (all.add(listener), () => void all.delete(listener)),
    tell: (value: T) => all.forEach((listener) => listener(value)),
    count: () => all.size,
  };
}

/** Switched off until `launch`. */
export async function newPhone() {
  const link = await newLink();
  const [network, foreground] = [listeners<boolean>(), listeners<boolean>()];
  const [watchers, wakeLocks] = [listeners<Fix>(), listeners()];
  let store: AppStore;
  let end = () => {};

  function servicesUntil(ended: () => boolean): Services {
    const client = link.connect();
    const unlessEnded = <T>(value: T) => (ended() ? new Promise<T>(() => {}) : value);
    return {
      client: {
        call: async (...call) => unlessEnded(ended() || (await client.call(...call))),
      },
      disk: {
        getItem: async () => phone.saved,
        async setItem(_key, text) {
          if (phone.diskFull) throw new Error("No space left");
          if (!ended()) phone.saved = text;
        },
      },
      location: {
        access: async () => "granted",
        ask: async () => "granted",
        locate: () => phone.locate(),
        watch: watchers.add,
      },
      photos: {
        pick: async () => ({ uri: "file:///photo.jpg" }),
        recover: async () => null,
        async toUploadForm() {
          const form = new FormData();
          form.set("file", new Blob([TINY_JPEG], { type: "image/jpeg" }), "photo.jpg");
          return form;
        },
      },
      push: createLocalPush(randomUUID),
      speech: {
        speak: (text) => void phone.speech.push(text),
        stop: () => void phone.speech.push(null),
      },
      sound: { play: (name) => void phone.sounds.push(name) },
      device: {
        platform: "android",
        newId: randomUUID,
        onNetworkChange: network.add,
        onForegroundChange: foreground.add,
        buzz: () => void (phone.buzzes += 1),
        keepAwake: () => wakeLocks.add(() => {}),
      },
    };
  }

  const phone = {
    link,
    saved: null as string | null,
    diskFull: false,
    buzzes: 0,
    point: pointOf(PLACES.harbour),
    sounds: [] as string[],
    /** Each sentence, and null for each time that speech was stopped. */
    speech: [] as (string | null)[],
    fix: (details: Partial<Fix> = {}): Fix => ({
      ...phone.point,
      at: Date.now(),
      accuracyM: 5,
      speedMps: null,
      heading: null,
      ...details,
    }),
    locationProblem: null as LocationProblem | null,
    locate: async () =>
      phone.locationProblem ? { problem: phone.locationProblem } : { fix: phone.fix() },
    state: () => store.getState(),
    notices: () => store.getState().notices.map(({ title }) => title),
    awake: () => wakeLocks.count() > 0,
    watching: () => watchers.count() > 0,

    /** Dispatches, and waits for what follows. */
    async run(action) {
      const result = await store.dispatch(action);
      await settle();
      return result;
    },
    moveTo(point: Point, details?: Partial<Fix>) {
      // No two fixes are of the same moment.
      jest.setSystemTime(Date.now() + 1);
      phone.point = pointOf(point);
      watchers.tell(phone.fix(details));
      return settle();
    },
    netinfoSays: (connected: boolean) => (network.tell(connected), settle()),
    setForeground: (isForeground: boolean) => (foreground.tell(isForeground), settle()),
    disconnect: () => (link.cut(), phone.netinfoSays(false)),
    reconnect: () => (link.mend(), phone.netinfoSays(true)),

    /** Ends the app with no chance to tidy up. */
    kill: () => end(),
    async launch() {
      end();
      let ended = false;
      store = await openStore(servicesUntil(() => ended));
      const stop = startTasks(store);
      end = () => {
        ended = true;
        stop();
      };
      await settle();
      return phone;
    },
  };
  atEnd(phone.kill);
  return phone;
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;

export async function phoneOf(person: Session & { call(name: "me"): Promise<Session["user"]> }) {
  const phone = await (await newPhone()).launch();
  await phone.run(signedIn({ token: person.token, user: await person.call("me") }));
  return phone;
}

/** A driver who is online at the harbour. */
export async function driverOnline({ at = PLACES.harbour, vehicle = {} } = {}) {
  const provider = await makeProvider(server, { at: null, vehicle });
  const phone = await phoneOf(provider);
  await phone.moveTo(at);
  await phone.run(modeChosen("provider"));
  await phone.run(switchOnline());
  return { provider, phone };
}

/** Such a driver, with a new customer's order accepted. */
export async function driverOnJob(changes?: Parameters<typeof makeOrder>[1], options?) {
  const [driver, customer] = await Promise.all([driverOnline(options), makeCustomer(server)]);
  const { id } = await makeOrder(customer, changes);
  await driver.phone.run(acceptOrder(id));
  return { ...driver, customer, id };
}
