import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";
import { createClient } from "../../demo/client";
import { reportAt } from "./support";

const MAIN = fileURLToPath(new URL("../../demo/main.ts", import.meta.url));

test("the demo runs on real roads, apart from the operator's data, and leaves nothing", async () => {
  const folder = await mkdtemp(join(tmpdir(), "demo-test-"));
  const demo = spawn(process.execPath, ["--import", "tsx", MAIN, "--orders", "12"], {
    env: {
      PORT: "0",
      CURRENCY: "JPY",
      PRICE_SCALE: "160",
      TMPDIR: folder,
      DATA_DIR: join(folder, "operator"),
      // Either would stop a server that read it.
      DATABASE_URL: "the operator's",
      SMTP_URL: "the operator's",
    },
  });
  const closed = once(demo, "close");
  onTestFinished(async () => {
    demo.kill();
    await closed;
    await rm(folder, { recursive: true });
  });
  let [printed, complaints] = ["", ""];
  demo.stdout.on("data", (text) => (printed += text));
  demo.stderr.on("data", (text) => (complaints += text));

  await vi.waitUntil(() => printed.includes("is at") || demo.exitCode !== null, 150_000);
  expect(complaints).toBe("");
  const [url] = printed.match(/http:\S+/);
  const [, email, password] = printed.match(/Van driver +(\S+) +password (\S+)/);
  const { token } = await createClient(url).call("signIn", { body: { email, password } });
  const driver = createClient(url, token);
  const { center, demo: flagged } = await driver.call("region");
  expect(flagged).toBe(true);
  await reportAt(driver, center);
  const orders = await driver.call("openOrders", { query: { ...center, radiusKm: 4 } });
  expect(orders).toHaveLength(12);
  for (const { pickup } of orders) expect(pickup.label).toContain("Göteborg");

  demo.kill("SIGINT");
  expect(await closed).toEqual([0, null]);
  expect(complaints).toBe("");
  expect((await readdir(folder)).filter((name) => !name.startsWith("tsx-"))).toEqual([]);
}, 180_000);
