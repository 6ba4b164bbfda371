export const LOCATION_PROBLEMS = {
  denied: "Location access is denied. Allow it in settings",
  approximate: "Only your approximate location is allowed. Turn on precise location in settings",
  switched_off: "Location is switched off on this phone. Turn it on in settings",
  no_signal: "Your location can't be found right now. Move under open sky",
} as const;
