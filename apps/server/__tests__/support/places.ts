/** The stand-in's fixed places. Routes between them are straight lines, driven at 30 km/h. */
import type { Place } from "@ride-cargo/core";

export const PLACES = {
  station: { label: "Central Station", lat: 57.7089, lng: 11.9733 },
  /** 3 km from the station. */
  harbour: { label: "Harbour Gate", lat: 57.7089, lng: 11.9228 },
  /** 10.29 km and 21 minutes from the station, so a passenger ride is suggested at 20.00. */
  airfield: { label: "North Airfield", lat: 57.80144, lng: 11.9733 },
  market: { label: "Market Square", lat: 57.6999, lng: 11.9733 },
  /** 20 km from the station: out of reach for a provider there. */
  farm: { label: "Hill Farm", lat: 57.7089, lng: 12.31 },
  /** No road leads here. */
  island: { label: "Lighthouse Island", lat: 57.63, lng: 11.6 },
} satisfies Record<string, Place>;

export const AREA = {
  name: "Testville",
  center: { lat: PLACES.station.lat, lng: PLACES.station.lng },
  bounds: { south: 57.5, west: 11.5, north: 57.9, east: 12.4 },
};
