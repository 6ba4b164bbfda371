import fc from "fast-check";

/** The parsed value, or the first message that the user would read. */
export function outcome(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? { problem: error.issues[0].message } : data;
}

export const problem = (words: string) => ({ problem: expect.stringContaining(words) });

export const holds = (property) => fc.assert(property, { seed: 20, numRuns: 300 });

export const ORIGIN = { lat: 57.7, lng: 11.97 };

const KM_PER_DEGREE = 111.19508;

export const pointAt = (northKm: number, eastKm = 0) => ({
  lat: ORIGIN.lat + northKm / KM_PER_DEGREE,
  lng: ORIGIN.lng + eastKm / KM_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
});
