const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    // NativeWind's default of 14 would shrink every size class on a phone.
    inlineRem: 16,
  })
}
