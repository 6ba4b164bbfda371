import type { Handlers } from "./handlers";

export const mapHandlers = {
  region: async ({ geo, settings, demo }) => ({ ...geo.area, currency: settings.currency, demo }),
  tile: ({ geo }, { params }) => geo.tile(params),
  searchPlaces: async ({ geo }, { query: { q, lat, lng } }) =>
    q ? geo.search(q, lat === undefined || lng === undefined ? null : { lat, lng }) : [],
  namePoint: ({ geo }, { query }) => geo.reverse(query),
} satisfies Partial<Handlers>;
