import type { Handlers } from "./handlers";

export const mapHandlers = {
  region: async ({ geo, settings: { currency, priceScale, supportContact }, demo }) => ({
    ...geo.area,
    currency,
    priceScale,
    supportContact,
    demo,
  }),
  tile: ({ geo }, { params }) => geo.tile(params),
  searchPlaces: async ({ geo }, { query: { q, lat, lng } }) =>
    q ? geo.search(q, lat === undefined || lng === undefined ? null : { lat, lng }) : [],
  namePoint: async ({ geo }, { query }) => {
    const [place, nearRoad] = await Promise.all([geo.reverse(query), geo.hasRoadNear(query)]);
    return { ...place, nearRoad };
  },
} satisfies Partial<Handlers>;
