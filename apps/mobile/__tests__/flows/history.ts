import { fireEvent } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { Linking, RefreshControl } from "react-native";
import { dayAndTime } from "../../src/wording/times";
import { idle, launch, relaunch, screen, tap } from "../support/app";
import { answer, button, expectScreen, expectText, openTab } from "../support/screens";
import { makeCustomer, makeJob, makeOrder, server } from "../support/world";

const list = () =>
  screen.UNSAFE_getAllByType(FlashList).find(({ props }) => props.testID === "history-list");

async function pull() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
  await idle();
}

const orderAndCancel = async (customer) =>
  customer.step((await makeOrder(customer)).id, "cancelled");

test("Retry loads the page that failed, and a visit or a pull shows what is new", async () => {
  const customer = await makeCustomer(server);
  for (let count = 0; count < 21; count += 1) await orderAndCancel(customer);
  const link = await launch(customer);
  link.next("history");
  link.next("history", { lose: "request" });
  await openTab("History");
  fireEvent(list(), "endReached");
  await idle();
  expect(list().props.data).toHaveLength(20);
  await tap("Retry");
  expect(list().props.data).toHaveLength(21);

  await orderAndCancel(customer);
  await openTab("Profile");
  await openTab("History");
  expect(list().props.data).toHaveLength(22);
  await orderAndCancel(customer);
  await pull();
  expect(list().props.data).toHaveLength(23);
});

test("a record shows its time, its reference beside the support contact, and a late rating", async () => {
  const { customer, provider, id } = await makeJob(server, "completed");
  const { createdAt, reference } = await customer.read(id);
  const link = await launch(provider);
  const supportContact = "help&care@example.com";
  link.next("region", answer({ ...(await customer.call("region")), supportContact }));
  await relaunch();
  await openTab("Profile");
  expectText(supportContact);
  await openTab("History");
  await tap(/^Completed/);
  expect(screen.getByTestId("pickup-time")).toHaveTextContent(dayAndTime(createdAt));
  expectText(reference);
  Linking.openURL.mockResolvedValue();
  await tap(/^Contact support/);
  expect(Linking.openURL).toHaveBeenCalledWith("mailto:help%26care@example.com");

  await customer.call("rateTrip", { body: { orderId: id, stars: 4 } });
  await pull();
  expectText("4 stars");
  await tap("Go back");
  await tap(/^Completed/);
  expectText("4 stars");
});

test("a rating can't be sent offline, and once skipped can be given from the record", async () => {
  const { customer } = await makeJob(server, "completed");
  const link = await launch(customer);
  await tap("3 stars", "radio");
  link.cut();
  await relaunch();
  expect(screen.getByRole("radio", { name: "3 stars" })).toBeChecked();
  expect(button("Send rating")).toBeDisabled();
  await tap("Skip");

  link.mend();
  await relaunch();
  await openTab("History");
  await tap(/^Completed/);
  await tap("Rate this trip");
  await tap("5 stars", "radio");
  await tap("Send rating");
  expectScreen("order-record");
  expectText("5 stars");
  expect(screen.queryByText("Rate this trip")).toBeNull();
});
