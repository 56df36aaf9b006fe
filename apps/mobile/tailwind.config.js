const path = require("node:path")

const palette = require("./src/theme/palette.json")

const colors = Object.keys(palette.light).map((token) => [token, `var(--${token})`])

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  // NativeWind ignores these classes on a phone; the `fontVariant` style works there.
  corePlugins: { fontVariantNumeric: false },
  darkMode: "class",
  theme: {
    fontSize: {
      xs: ["12px", "16px"],
      sm: ["14px", "20px"],
      base: ["16px", "22px"],
      lg: ["18px", "24px"],
      xl: ["22px", "28px"],
      "4xl": ["34px", "40px"],
    },
    extend: { colors: Object.fromEntries(colors), borderRadius: { xl: "14px" } },
  },
}
