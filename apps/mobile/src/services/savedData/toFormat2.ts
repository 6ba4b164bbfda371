/** Format 1, as far as format 2 changes it. */
import { z } from "zod";

const point = z.looseObject({ lat: z.number(), lng: z.number() });
const order = z.looseObject({
  id: z.string(),
  status: z.string(),
  pickup: point,
  dropoff: point,
  tracking: z.looseObject({}).nullable(),
});
const leg = z.object({
  key: z.string(),
  origin: point,
  route: z.looseObject({ distanceKm: z.number(), durationMin: z.number() }).nullable(),
});
const format1 = z.looseObject({
  phone: z.looseObject({ region: z.looseObject({}).nullable() }),
  session: z.looseObject({ me: z.looseObject({}).nullable() }),
  trips: z.looseObject({
    latest: z.object({ customer: order.nullable(), provider: order.nullable() }),
    leg: leg.nullable(),
  }),
  duty: z.looseObject({ kind: z.string() }),
  drafts: z.looseObject({ forms: z.record(z.string(), z.looseObject({})) }),
});

type Order = z.output<typeof order> | null;

/** The next poll fills the new fields in. */
const withOrderFields = (held: Order) =>
  held && {
    reference: "",
    overdueAt: null,
    reopenReason: null,
    ...held,
    tracking: held.tracking && { heading: null, routeId: null, ...held.tracking },
  };

/** A route had no turns, so this one leg is guided by its line and the distance left. */
function withSteps({ key, origin, route }: z.output<typeof leg>, job: NonNullable<Order>) {
  const { lat, lng } = key.endsWith("pickup") ? job.pickup : job.dropoff;
  const step = { modifier: null, exit: null, street: null };
  const steps = route && [
    {
      ...step,
      ...origin,
      type: "depart",
      text: "Follow the route",
      distanceM: route.distanceKm * 1000,
      durationSec: route.durationMin * 60,
    },
    {
      ...step,
      lat,
      lng,
      type: "arrive",
      text: "Arrive at your stop",
      distanceM: 0,
      durationSec: 0,
    },
  ];
  const refusal = route ? null : { message: "No route between these points", point: origin };
  return { key, origin, route: route && { ...route, steps }, refusal, progress: null };
}

/** A draft outlived the order that it was placed as, unless that one was completed. */
function draftsBeside(held: Order, drafts: z.output<typeof format1>["drafts"]) {
  const { rating, ...forms } = drafts.forms;
  if (rating && held) forms[`rating:${held.id}`] = rating;
  if (!held || held.status === "completed") return { ...drafts, forms };
  if (held.status !== "cancelled" && held.status !== "expired")
    return { ...drafts, forms, placedOrderId: held.id };
  // It may have been edited since, so only the texts that the order itself holds are left out.
  for (const text of ["comment", "cargoDescription"])
    if (String(forms.order?.[text]).trim() === held[text]) delete forms.order?.[text];
  return { ...drafts, forms };
}

export const toFormat2 = format1.transform(
  ({ phone, session, trips, duty: { kind, ...duty }, ...state }) => {
    const { customer, provider } = trips.latest;
    return {
      ...state,
      phone: {
        ...phone,
        region: phone.region && { priceScale: 1, supportContact: null, ...phone.region },
      },
      session: { ...session, me: session.me && { recentWithdrawals: 0, ...session.me } },
      trips: {
        ...trips,
        latest: { customer: withOrderFields(customer), provider: withOrderFields(provider) },
        leg: trips.leg && provider && withSteps(trips.leg, provider),
      },
      availability: { ...duty, filter: kind },
      drafts: draftsBeside(customer, state.drafts),
    };
  },
);
