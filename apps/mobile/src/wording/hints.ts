import { LIMITS } from "@ride-cargo/core";

/** One hint for each step. The ids are saved on the phone once dismissed, so never rename one. */
export const HINTS = {
  "registration-choice":
    "Ordering needs only your details. Driving for others also needs your vehicle, which you can add later.",
  "user-data": "Your name, photo and number go only to the person you share a trip with.",
  "vehicle-data":
    "Make, model and a photo are enough. Seats and capacity decide which orders you see.",
  "choose-pickup": "Tap From and choose where the trip starts.",
  "choose-dropoff": "Tap To and choose where you are going.",
  "choose-kind": "Choose Passenger or Cargo, then continue.",
  "search-place": "Type a street, an address or a place, or pin it on the map.",
  "pin-place": "Drag the map until the pin is on the spot.",
  "order-details": "Check the details and your price. You pay the driver at the trip.",
  "track-open": "You can leave this screen. The order stays open until its time runs out.",
  "track-booked": "Your driver appears on the map from an hour before the pickup.",
  "track-accepted": "Follow your driver on the map. Call if you can't find each other.",
  "track-arrived": "Check the vehicle against the card before you get in or load.",
  "track-in_progress": "Follow the trip on the map. You can rate it at the end.",
  "rate-trip": "Your stars count towards the driver's average.",
  "go-online": `Go online to see orders within ${LIMITS.matchRadiusKm} km that fit your vehicle.`,
  "await-orders": "Keep the app open, and it tells you when an order comes in.",
  "pick-order": "Tap an order or its pin for more.",
  "order-offer": "The first driver to accept gets the job.",
  "job-accepted": "Follow the directions to the pickup, then tap Arrived.",
  "job-arrived": "Tap Start once the passengers or cargo are on board.",
  "job-in_progress": "At the drop-off, tap Complete and collect the fare.",
  "job-navigate":
    "Your position is shared only while this app is on screen. The customer sees “last seen” until you come back.",
} as const;

export type HintId = keyof typeof HINTS;
