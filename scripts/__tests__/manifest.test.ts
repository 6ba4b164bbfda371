import { expect, test } from "vitest";
import server from "../../apps/server/package.json";
import root from "../../package.json";

test("the package depends on what the server does, at the same versions, and bundles core", () => {
  const { "@ride-cargo/core": _bundled, ...outside } = server.dependencies;
  expect(root.dependencies).toEqual(outside);
});
