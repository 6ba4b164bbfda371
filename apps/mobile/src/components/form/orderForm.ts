import {
  cargoDescriptionField,
  commentField,
  currencyDecimals,
  offerProblem,
  passengersField,
  scheduleProblem,
  suggestPrice,
  typedNumber,
  typedPrice,
  weightField,
  type NewOrder,
  type Order,
  type OrderKind,
  type Place,
  type Route,
  type Tariff,
} from "@ride-cargo/core";
import { z } from "zod";
import { relayIssues } from "./relayIssues";

export type OrderFormValues = {
  passengers: number;
  cargoDescription: string;
  cargoWeightKg: string;
  cargoPhotoUrl: string;
  scheduledAt: string | null;
  comment: string;
  /** Null until edited: the offer follows the suggestion. */
  offeredPrice: string | null;
  /** What was suggested when the offer was typed. */
  suggestionSeen: number | null;
};

export const EMPTY_ORDER_FORM: OrderFormValues = {
  passengers: 1,
  cargoDescription: "",
  cargoWeightKg: "",
  cargoPhotoUrl: "",
  scheduledAt: null,
  comment: "",
  offeredPrice: null,
  suggestionSeen: null,
};

/** A price as its field holds it. */
export const priceText = (amount: number, currency: string) =>
  amount.toFixed(currencyDecimals(currency));

/** The form as it was when `order` was placed. */
export const formValuesOf = (order: Order): OrderFormValues => ({
  passengers: order.passengers ?? EMPTY_ORDER_FORM.passengers,
  cargoDescription: order.cargoDescription ?? "",
  // With exactly three decimals it would be refused as ambiguous.
  cargoWeightKg: String(order.cargoWeightKg ?? "").replace(/\.\d{3}$/, "$&0"),
  cargoPhotoUrl: order.cargoPhotoUrl ?? "",
  scheduledAt: order.scheduledAt,
  comment: order.comment ?? "",
  offeredPrice: priceText(order.offeredPrice, order.currency),
  suggestionSeen: order.suggestedPrice,
});

export interface Trip {
  kind: OrderKind;
  pickup: Place;
  dropoff: Place;
  route: Route | undefined;
  tariff: Tariff | null;
}

export interface Quote {
  suggestion: number;
  tariff: Tariff;
}

const typedWeight = z.string().min(1, "Enter the weight in kg").pipe(typedNumber(weightField));

/** Until a weight is typed, cargo is priced without the surcharge. */
export function quoteFor({ kind, route, tariff }: Trip, weight: string): Quote | null {
  if (!route || !tariff) return null;
  const cargoWeightKg = typedWeight.safeParse(weight).data;
  return { suggestion: suggestPrice({ kind, ...route, cargoWeightKg }, tariff), tariff };
}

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

export const offerField = ({ suggestion, tariff }: Quote) =>
  typedPrice(tariff.currency)
    .superRefine(refuseWith((offer: number) => offerProblem(offer, suggestion, tariff)))
    .nullable()
    .transform((offer) => offer ?? suggestion);

function termsFor(quote: Quote, now: number) {
  const timeProblem = (time: string) =>
    time ? scheduleProblem(Date.parse(time), now) : "Choose a date and time";
  return z.object({
    scheduledAt: z.string().superRefine(refuseWith(timeProblem)).nullable(),
    comment: commentField,
    offeredPrice: offerField(quote),
  });
}

export const orderForm = (trip: Trip, now: () => number) =>
  z.custom<OrderFormValues>().transform((values, context): NewOrder => {
    const quote = quoteFor(trip, values.cargoWeightKg);
    if (!quote) {
      context.addIssue("The route isn't known yet");
      return z.NEVER;
    }
    const load = LOADS[trip.kind].safeParse(values);
    const terms = termsFor(quote, now()).safeParse(values);
    if (load.success && terms.success)
      return { pickup: trip.pickup, dropoff: trip.dropoff, ...load.data, ...terms.data };
    relayIssues(context, load.error, terms.error);
    return z.NEVER;
  });
