const { colors, fonts, textSizes } = require("./src/theme");

module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // The app has one theme; "media" would make NativeWind throw when Expo pins it to light.
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...colors },
    fontFamily: fonts,
    fontSize: textSizes,
    // Each weight is a font of its own, and a synthetic weight on top of it would smear.
    fontWeight: {},
  },
};
