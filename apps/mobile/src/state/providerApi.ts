/** The calls that only a provider makes. */
import type { CallInput, CallResult, GuidedRoute } from "@ride-cargo/core";
import { api } from "./api";

type RouteQuery = Omit<CallInput<"route">["query"], "steps">;

export const providerApi = api.injectEndpoints({
  endpoints: (build) => {
    const guided = (query: RouteQuery) =>
      ({ name: "route", input: { query: { ...query, steps: "true" } } }) as const;
    return {
      vehicleRoute: build.query<GuidedRoute, RouteQuery>({ query: guided }),
      takingsByDay: build.query<CallResult<"takingsByDay">, CallInput<"takingsByDay">>({
        query: (input) => ({ name: "takingsByDay", input }),
        providesTags: ["Trips"],
        keepUnusedDataFor: 0,
      }),

      // Reads that a slice holds.
      routeLeg: build.mutation<GuidedRoute, RouteQuery>({ query: guided }),
      routeTimes: build.mutation<CallResult<"routeTimes">, CallInput<"routeTimes">>({
        query: (input) => ({ name: "routeTimes", input }),
      }),
    };
  },
});
