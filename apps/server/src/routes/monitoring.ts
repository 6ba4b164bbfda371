import { ENDPOINTS } from "@ride-cargo/core";
import { checkHealth } from "../actions/checkHealth";
import type { Handlers } from "./handlers";

export const monitoringHandlers = {
  health: checkHealth,

  async reportPerformance({ log }, { body }) {
    // A call's name is the only text in a report, and is logged only if it is one of ours.
    const samples = body.samples.map(({ call, ...sample }) =>
      call && Object.hasOwn(ENDPOINTS, call) ? { ...sample, call } : sample,
    );
    log.info({ platform: body.platform, samples }, "App performance");
  },
} satisfies Partial<Handlers>;
