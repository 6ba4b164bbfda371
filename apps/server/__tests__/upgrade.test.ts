/**
 * The fixture was written by release 0.1.0: its data folder as a crash leaves it, a backup, and in
 * answers.json each person's token and what that release told them.
 */
import { execFileSync } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS, MINUTE_MS } from "@ride-cargo/core";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { POSTGRES } from "./support/database";
import { actAs, PASSWORD } from "./support/makers";
import { freshEnv, operate, scratchFolder, startReal } from "./support/realServer";

const FIXTURE = join(import.meta.dirname, "fixtures/release-0.1.0.tar.gz");

let env, backup, madeAt, people;
beforeEach(async () => {
  const folder = await scratchFolder();
  execFileSync("tar", ["-xzf", FIXTURE, "-C", folder]);
  ({ madeAt, people } = JSON.parse(await readFile(join(folder, "answers.json"), "utf8")));
  env = { ...(await freshEnv()), DATA_DIR: join(folder, "data") };
  backup = join(folder, "backup.sqlite");
  vi.setSystemTime(madeAt);
});
afterEach(() => vi.useRealTimers());

async function expectWhole(server) {
  const references = new Map();
  for (const { token, user, history } of Object.values(people)) {
    const person = actAs(server, { token, user });
    expect(await person.call("me")).toMatchObject(user);
    expect((await person.request(user.photoUrl)).status).toBe(200);
    await server.guest.call("signIn", { body: { email: user.email, password: PASSWORD } });
    const { items } = await person.call("history", { query: {} });
    expect(items).toMatchObject(history);
    for (const { id, reference } of items) references.set(id, reference);
  }
  expect([...new Set(references.values())]).toEqual(
    Array(5).fill(expect.stringMatching(/^[2-9B-Z]{6}$/)),
  );

  const provider = actAs(server, people.provider);
  const { id, updatedAt, durationMin, overdueAt } = await provider.read(provider.user.activeJobId);
  expect(Date.parse(overdueAt) - Date.parse(updatedAt)).toBe((2 * durationMin + 30) * MINUTE_MS);
  expect((await provider.step(id, "completed")).status).toBe(200);
  const since = new Date(madeAt - MINUTE_MS).toISOString();
  expect((await provider.call("takings", { query: { since } })).jobs).toBe(3);
}

test.skipIf(POSTGRES)("its data folder opens whole", async () => {
  await expectWhole(await startReal(env));
});

test("its backup restores whole", async () => {
  await operate(env, "restore", backup);
  await expectWhole(await startReal(env));
});

test.skipIf(POSTGRES)("an upgrade a year on signs nobody out, and clears old mail", async () => {
  vi.setSystemTime(madeAt + 365 * DAY_MS);
  const server = await startReal(env);
  expect((await actAs(server, people.booker).send("me")).status).toBe(200);
  await server.close();
  expect(await readdir(join(env.DATA_DIR, "outbox"))).toEqual([]);
});

test.skipIf(POSTGRES)(
  "a phone number that it took, a digit short, blocks no other edit",
  async () => {
    const customer = actAs(await startReal(env), people.customer);
    const change = (phone) => customer.send("changeMe", { body: { name: "New Name", phone } });
    expect((await change("+4670174060")).result.name).toBe("New Name");
    expect((await change("+4670174061")).fields).toEqual({
      phone: expect.stringContaining("whole"),
    });
  },
);
