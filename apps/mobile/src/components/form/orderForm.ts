import {
  cargoDescriptionField,
  commentField,
  offerProblem,
  passengersField,
  priceField,
  scheduleProblem,
  suggestPrice,
  typedNumber,
  weightField,
  type NewOrder,
  type OrderKind,
  type Place,
  type Route,
} from "@ride-cargo/core";
import { z } from "zod";
import { relayIssues } from "./relayIssues";

type OrderFormValues = {
  passengers: number;
  cargoDescription: string;
  cargoWeightKg: string;
  cargoPhotoUrl: string;
  scheduledAt: string | null;
  comment: string;
  /** Null until edited: the offer follows the suggestion. */
  offeredPrice: string | null;
};

export const EMPTY_ORDER_FORM: OrderFormValues = {
  passengers: 1,
  cargoDescription: "",
  cargoWeightKg: "",
  cargoPhotoUrl: "",
  scheduledAt: null,
  comment: "",
  offeredPrice: null,
};

export interface Trip {
  kind: OrderKind;
  pickup: Place;
  dropoff: Place;
  route: Route | undefined;
}

const typedWeight = z.string().min(1, "Enter the weight in kg").pipe(typedNumber(weightField));

/** Until a weight is typed, cargo is priced without the surcharge. */
export const suggestionFor = ({ kind, route }: Trip, weight: string) =>
  route && suggestPrice({ kind, ...route, cargoWeightKg: typedWeight.safeParse(weight).data });

const LOADS = {
  passenger: z
    .object({ passengers: passengersField })
    .transform((load) => ({ kind: "passenger" as const, ...load })),
  cargo: z
    .object({
      cargoWeightKg: typedWeight,
      cargoDescription: cargoDescriptionField,
      cargoPhotoUrl: z.string(),
    })
    .transform((load) => ({
      kind: "cargo" as const,
      ...load,
      cargoPhotoUrl: load.cargoPhotoUrl || null,
    })),
};

const refuseWith =
  <T>(problemOf: (value: T) => string | null) =>
  (value: T, context: z.RefinementCtx) => {
    const problem = problemOf(value);
    if (problem) context.addIssue(problem);
  };

function termsFor(suggestion: number, now: number) {
  const timeProblem = (time: string) =>
    time ? scheduleProblem(Date.parse(time), now) : "Choose a date and time";
  return z.object({
    scheduledAt: z.string().superRefine(refuseWith(timeProblem)).nullable(),
    comment: commentField,
    offeredPrice: typedNumber(priceField)
      .superRefine(refuseWith((offer: number) => offerProblem(offer, suggestion)))
      .nullable()
      .transform((offer) => offer ?? suggestion),
  });
}

export const orderForm = (trip: Trip, now: () => number) =>
  z.custom<OrderFormValues>().transform((values, context): NewOrder => {
    const suggestion = suggestionFor(trip, values.cargoWeightKg);
    if (suggestion === undefined) {
      context.addIssue("The route isn't known yet");
      return z.NEVER;
    }
    const load = LOADS[trip.kind].safeParse(values);
    const terms = termsFor(suggestion, now()).safeParse(values);
    if (load.success && terms.success)
      return { pickup: trip.pickup, dropoff: trip.dropoff, ...load.data, ...terms.data };
    relayIssues(context, load.error, terms.error);
    return z.NEVER;
  });
