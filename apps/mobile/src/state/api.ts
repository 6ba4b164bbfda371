import type { CallInput, CallResult, EndpointName, OrderPage, Place, Role } from "@ride-cargo/core";
import { createApi, retry } from "@reduxjs/toolkit/query/react";
import type { Services } from "../services/types";
import { baseQuery } from "./baseQuery";
import { isCallFailure, isRetryable, type CallFailure } from "./failures";
import { recentPlacesOf } from "./recentPlaces";

type Outcome<N extends EndpointName> = Promise<{ data: CallResult<N> } | { error: CallFailure }>;

const RETRIES = 2;

const withRetries = retry(baseQuery, {
  retryCondition: (error, _call, { attempt }) =>
    attempt <= RETRIES && isCallFailure(error) && isRetryable(error),
});

export const api = createApi({
  baseQuery,
  tagTypes: ["Trips"],
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: (build) => {
    const read = <N extends EndpointName>(name: N, providesTags: "Trips"[] = []) =>
      build.query<CallResult<N>, CallInput<N>>({
        query: (input) => ({ name, input }),
        providesTags,
      });
    const write = <N extends EndpointName>(name: N) =>
      build.mutation<CallResult<N>, CallInput<N>>({ query: (input) => ({ name, input }) });

    return {
      searchPlaces: read("searchPlaces"),
      // Its failure isn't shown, and would leave the driver with coordinates for an address.
      namePoint: build.query<CallResult<"namePoint">, CallInput<"namePoint">>({
        queryFn: (input, queryApi) =>
          withRetries({ name: "namePoint", input }, queryApi, {}) as Outcome<"namePoint">,
      }),
      recentPlaces: build.query<Place[], void>({
        query: () => ({ name: "history", input: { query: { role: "customer" } } }),
        transformResponse: recentPlacesOf,
        providesTags: ["Trips"],
      }),
      route: read("route"),
      order: { ...read("order"), keepUnusedDataFor: 0 },
      // Apart from `order`, whose answers would make an old trip the one that Home shows.
      orderRecord: { ...read("order", ["Trips"]), keepUnusedDataFor: 0 },
      history: build.infiniteQuery<OrderPage, Role | "all", string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          name: "history",
          input: {
            query: {
              role: queryArg === "all" ? undefined : queryArg,
              cursor: pageParam ?? undefined,
            },
          },
        }),
        providesTags: ["Trips"],
      }),

      // Reads that a slice holds. Never merged: a call that hangs must not hold up the next.
      health: write("health"),
      region: write("region"),
      me: write("me"),
      openOrders: write("openOrders"),
      pollOrder: write("order"),

      register: write("register"),
      signIn: write("signIn"),
      forgotPassword: write("forgotPassword"),
      resetPassword: write("resetPassword"),
      changeMe: write("changeMe"),
      requestDeletion: write("requestDeletion"),
      submitVehicle: write("submitVehicle"),
      placeOrder: write("placeOrder"),
      acceptOrder: write("acceptOrder"),
      changeStatus: write("changeStatus"),
      reportPresence: write("reportPresence"),
      rateTrip: write("rateTrip"),
      reportPerformance: write("reportPerformance"),
      upload: build.mutation<CallResult<"upload">, string>({
        async queryFn(uri, { extra }, _options, call) {
          const form = await (extra as Services).photos.toUploadForm(uri);
          return call({ name: "upload", input: { form } }) as Outcome<"upload">;
        },
      }),
    };
  },
});

/** For calls whose result goes to a slice or a caller, and needn't stay in RTK Query's cache. */
export const UNTRACKED = { track: false } as const;
