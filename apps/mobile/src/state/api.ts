import type { CallInput, CallResult, EndpointName, OrderPage, Role } from "@ride-cargo/core";
import { createApi } from "@reduxjs/toolkit/query/react";
import type { Services } from "../services/types";
import { baseQuery } from "./baseQuery";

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
      takings: read("takings", ["Trips"]),
      searchPlaces: read("searchPlaces"),
      namePoint: read("namePoint"),
      route: read("route"),
      order: { ...read("order"), keepUnusedDataFor: 0 },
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
          const result = await call({ name: "upload", input: { form } });
          return result.error
            ? { error: result.error }
            : { data: result.data as CallResult<"upload"> };
        },
      }),
    };
  },
});

/** For calls whose result goes to a slice or a caller, and needn't stay in RTK Query's cache. */
export const UNTRACKED = { track: false } as const;
export const REFETCH = { forceRefetch: true, subscribe: false } as const;
