import { SECOND_MS } from "@ride-cargo/core";
import { fireEvent } from "@testing-library/react-native";
import { tripEdited } from "../../src/state/slices/drafts";
import { launch, screen, tap, wait } from "../support/app";
import { answer, button, expectText, release, search, type } from "../support/screens";
import { makeCustomer, makeOrder, PLACES, server } from "../support/world";

const labelsOf = (testId) =>
  screen.queryAllByTestId(testId).map(({ props }) => props.accessibilityLabel);
const pinLabel = () => screen.getByTestId("pin-label");

async function movePin({ lat, lng }) {
  const centre = { latitude: lat, longitude: lng, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", centre, { isGesture: true });
  await wait(SECOND_MS / 4);
}

describe("Place Search", () => {
  test("offers the account's last five places, then only what the typed text finds", async () => {
    const customer = await makeCustomer(server);
    for (const label of ["A", "B", "C", "D", "B", "E"]) {
      const { id } = await makeOrder(customer, { dropoff: { ...PLACES.airfield, label } });
      await customer.step(id, "cancelled");
    }
    const link = await launch(customer);
    await tap(/^To\b/);
    expect(labelsOf("recent-place")).toEqual(["E", PLACES.station.label, "B", "D", "C"]);

    await search("market");
    expect(labelsOf(/recent-place|place-suggestion/)).toEqual([PLACES.market.label]);
    link.next("searchPlaces", { hold: "reply" });
    await type("Address or place", "farm");
    expect(labelsOf("place-suggestion")).toEqual([]);
    await wait(SECOND_MS);
    expect(labelsOf("place-suggestion")).toEqual([]);
    await release(link);
    expect(labelsOf("place-suggestion")).toEqual([PLACES.farm.label]);

    await search(`https://www.google.com/maps/search/harbour/?data=${"x".repeat(200)}`);
    expect(labelsOf("place-suggestion")).toEqual([PLACES.harbour.label]);
    await search("https://maps.app.goo.gl/abc123");
    expectText("This link doesn't hold the place");
  });

  test("says when a house number isn't on the map, and keeps it as the pin is moved", async () => {
    const link = await launch(await makeCustomer(server));
    const label = "Market Street 999, Testville";
    link.next("searchPlaces", answer([{ ...PLACES.market, label, unmappedNumber: "999" }]));
    await tap(/^To\b/);
    await search("market street 999");
    await tap(/Number not on the map/);
    expectText("Number 999 isn't on the map, so the pin is on the street.");

    await tap("Move pin");
    const door = { lat: PLACES.market.lat + 0.001, lng: PLACES.market.lng };
    await movePin(door);
    await tap("Use this spot");
    expect(screen.queryByText("Move pin")).toBeNull();
    await tap("Continue");
    await tap("Place order");
    expect(link.calls("placeOrder")[0].body.dropoff).toMatchObject({ label, ...door });
  });
});

describe("Pin Place", () => {
  async function openPin() {
    const link = await launch(await makeCustomer(server), tripEdited({ pickup: PLACES.farm }));
    await tap(/^To\b/);
    await tap("Pin on the map");
    return link;
  }

  test("starts a drop-off at the pickup, and says where no trip can go", async () => {
    await openPin();
    expect(pinLabel()).toHaveTextContent(PLACES.farm.label);
    for (const [point, problem] of [
      [PLACES.island, /No vehicle can get near/],
      [{ lat: 58.5, lng: 12 }, /outside Testville/],
    ]) {
      await movePin(point);
      expectText(problem);
      expect(button("Use this spot")).toBeDisabled();
    }
  });

  test("tries again to name a pin, and once more on Home if it had to give up", async () => {
    const link = await openPin();
    link.next("namePoint", { lose: "request" });
    await movePin(PLACES.market);
    expect(button("Use this spot")).toBeDisabled();
    await wait(SECOND_MS);
    expect(pinLabel()).toHaveTextContent(PLACES.market.label);

    link.weather = (name) => (name === "namePoint" ? { lose: "request" } : undefined);
    await movePin(PLACES.airfield);
    await wait(4 * SECOND_MS);
    expect(pinLabel()).toHaveTextContent("57.80144, 11.97330");
    link.mend();
    await tap("Use this spot");
    expect(button(`To: ${PLACES.airfield.label}`)).toBeOnTheScreen();
  });

  test("a pin that Home couldn't name either is named in Order Details", async () => {
    const link = await openPin();
    link.weather = (name) => (name === "namePoint" ? { lose: "request" } : undefined);
    await movePin(PLACES.airfield);
    await wait(4 * SECOND_MS);
    await tap("Use this spot");
    await wait(4 * SECOND_MS);
    link.mend();
    await tap("Continue");
    await tap("Place order");
    expect(link.calls("placeOrder")[0].body.dropoff.label).toBe(PLACES.airfield.label);
  });
});
