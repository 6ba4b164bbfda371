import { useDebouncedValue } from "./useDebouncedValue";

/** False until the component has been mounted for `delayMs`. */
export const useTimeout = (delayMs: number) => useDebouncedValue(true, delayMs, false);
