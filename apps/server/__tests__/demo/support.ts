import { expect, onTestFinished, vi } from "vitest";
import { startSimulation } from "../../demo/simulation";
import { startStandIn } from "../support/standIn";

export const PATIENCE = { timeout: 60_000 };

export const eventually = <T>(check: () => Promise<T>) =>
  vi.waitFor(check, { timeout: 50_000, interval: 100 });

/** A simulation on the stand-in, which fails the test if any task meets the unexpected. */
export async function simulate(options = {}) {
  const server = await startStandIn({ demo: true, env: { RATE_LIMITS: "off" } });
  const errors: string[] = [];
  const simulation = await startSimulation({
    url: server.url,
    pace: 60,
    onError: (task, error) => errors.push(`${task}: ${error}`),
    ...options,
  });
  onTestFinished(async () => {
    await simulation.stop();
    await server.close();
    expect(errors).toEqual([]);
  });
  return { server, ...simulation };
}

export const read = (client, id) => client.call("order", { params: { id } });

export const reaches = (client, id, ...statuses) =>
  eventually(async () => {
    const order = await read(client, id);
    expect(statuses).toContain(order.status);
    return order;
  });

export const reportAt = (client, { lat, lng }) =>
  client.call("reportPresence", { body: { online: true, lat, lng } });
