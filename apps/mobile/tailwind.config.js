const { colors, fonts, textSizes } = require("./src/theme");

// Used or not, these have a browser compute some 50 custom properties for every element.
const COSTLY_UTILITIES = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // The app has one theme; "media" would make NativeWind throw when Expo pins it to light.
  darkMode: "class",
  corePlugins: Object.fromEntries(COSTLY_UTILITIES.map((name) => [name, false])),
  theme: {
    colors: { transparent: "transparent", ...colors },
    fontFamily: fonts,
    fontSize: textSizes,
    // Each weight is a font of its own, and a synthetic weight on top of it would smear.
    fontWeight: {},
  },
};
