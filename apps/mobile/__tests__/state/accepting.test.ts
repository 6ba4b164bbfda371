import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { acceptOrder } from "../../src/state/thunks/trips";
import { selectJob } from "../../src/state/selectors";
import { refusal } from "../support/link";
import { driverOnJob, driverOnline, phoneOf } from "../support/phone";
import { makeCustomer, makeOrder, makeProvider, pass, server } from "../support/world";

async function offered() {
  const { id } = await makeOrder(await makeCustomer(server));
  return { ...(await driverOnline()), id };
}

describe("The reply to Accept is lost", () => {
  test("the winner has the job", async () => {
    const { phone, id } = await offered();
    phone.link.next("acceptOrder", { lose: "reply" });
    await phone.run(acceptOrder(id));
    expect(selectJob(phone.state())).toMatchObject({ id, status: "accepted" });
  });

  test("the winner has the job while an older question about the account hangs", async () => {
    const { phone, id } = await offered();
    phone.link.next("me", { hold: "reply" });
    await pass(30 * SECOND_MS);
    phone.link.next("acceptOrder", { lose: "reply" });
    await phone.run(acceptOrder(id));
    expect(selectJob(phone.state())?.id).toBe(id);
  });

  test("the app gives up on a silent reply after 15 s, and asks who won", async () => {
    const { phone, id } = await offered();
    phone.link.next("acceptOrder", { hold: "reply" });
    const accepting = phone.run(acceptOrder(id));
    await pass(TIMING.requestTimeoutMs - SECOND_MS);
    expect(selectJob(phone.state())).toBeNull();
    await pass(2 * SECOND_MS);
    await accepting;
    expect(selectJob(phone.state())?.id).toBe(id);
  });

  test("the loser reads that it is already taken", async () => {
    const { phone, id } = await offered();
    await (await makeProvider(server)).accept(id);
    phone.link.next("acceptOrder", { lose: "reply" });
    await phone.run(acceptOrder(id));
    expect(phone.state().notices).toMatchObject([{ body: expect.stringMatching(/already taken/) }]);
  });

  test("with the connection gone too, says that it may have gone through, and finds out when it returns", async () => {
    const { phone, id } = await offered();
    phone.link.next("acceptOrder", { lose: "reply" });
    phone.link.cut();
    await phone.run(acceptOrder(id));
    await phone.launch();
    await pass(5 * SECOND_MS);
    expect(phone.notices()).toEqual(["Your accept may have gone through"]);
    phone.link.mend();
    await pass(3 * SECOND_MS);
    expect([selectJob(phone.state())?.id, phone.notices()]).toEqual([id, []]);
  });
});

test("an accept that never arrived is not sent again", async () => {
  const { phone, provider, id } = await offered();
  phone.link.next("acceptOrder", { lose: "request" });
  await phone.run(acceptOrder(id));
  expect(phone.notices()).toEqual(["The job isn't yours"]);
  await phone.launch();
  await pass(15 * SECOND_MS);
  expect(phone.link.calls("acceptOrder")).toHaveLength(1);
  expect((await provider.read(id)).status).toBe("open");
});

test.each([
  [429, "rate_limited"],
  [409, "a_code_of_a_later_server"],
])("a refusal %i %s is shown with its message", async (status, code) => {
  const { phone, id } = await offered();
  phone.link.next("acceptOrder", refusal(status, code, "Not just now"));
  await expect(phone.run(acceptOrder(id))).rejects.toMatchObject({ message: "Not just now" });
  expect([phone.state().connection.link, phone.notices()]).toEqual(["online", []]);
});

test("an accept refused for a job taken on another phone opens that job", async () => {
  const { phone, provider, id } = await offered();
  const other = await makeOrder(await makeCustomer(server));
  await provider.accept(other.id);
  await expect(phone.run(acceptOrder(id))).rejects.toMatchObject({ code: "active_job" });
  expect(selectJob(phone.state())?.id).toBe(other.id);
});

test("signing in during a job opens it at its step", async () => {
  const { provider, id } = await driverOnJob();
  await provider.step(id, "arrived");
  const state = (await phoneOf(provider)).state();
  expect(selectJob(state)).toMatchObject({ id, status: "arrived" });
  expect(state.session.mode).toBe("provider");
});
