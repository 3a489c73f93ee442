const path = require("node:path");

const { THEMES } = require("./config/theme");
const { toClassColorName } = require("./utils/themeVariables");

const colors = Object.fromEntries(
  Object.keys(THEMES.light)
    .map(toClassColorName)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute globs, because dev/ is a second project root that reuses this file.
  content: ["app", "components"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: { colors: { ...colors, transparent: "transparent" } },
};
