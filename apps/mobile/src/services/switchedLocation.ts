import type { LocationService } from "./types";

/** Whichever service `current` gives. A question that outlasts a switch is put to the new one. */
export function createSwitchedLocation(current: () => LocationService): LocationService {
  async function call<T>(question: (service: LocationService) => Promise<T>): Promise<T> {
    const service = current();
    const answer = await question(service);
    return service === current() ? answer : call(question);
  }

  return {
    access: () => call((service) => service.access()),
    ask: () => call((service) => service.ask()),
    locate: () => call((service) => service.locate()),
    watch: (onFix, purpose) => current().watch(onFix, purpose),
  };
}
