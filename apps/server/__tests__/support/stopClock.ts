import type { StandIn } from "./standIn";

/** From now on time passes only when the test says so, however slow the machine is. */
export function stopClock(server: StandIn) {
  let now = server.clock.now();
  const { advance } = server;
  server.clock.now = () => now;
  server.advance = (ms, options) => {
    now += ms;
    return advance(0, options);
  };
}
