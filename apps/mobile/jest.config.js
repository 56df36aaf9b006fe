const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@?expo.*",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "@shopify/flash-list",
  "nativewind",
  "lucide-react-native",
  "nanoid",
]

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/setup/environment.js",
    setupFilesAfterEnv: ["<rootDir>/tests/setup/native-mocks.ts", "<rootDir>/tests/setup/hooks.ts"],
    // Code without screens has no platform branch, so one preset is enough for `.test.ts` files.
    testMatch: [`<rootDir>/src/**/*.test.${platform === "ios" ? "{ts,tsx}" : "tsx"}`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@tests/(.*)$": "<rootDir>/tests/$1",
      "^@testing/(.*)$": "<rootDir>/../../testing/$1",
    },
    // Each lookup of a global in Jest's sandbox is slow, and React makes many for every element.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Object", "Set", "String", "Symbol"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/tests/setup/start-server.ts",
  globalTeardown: "<rootDir>/tests/setup/stop-server.ts",
  testTimeout: 120_000,
  maxWorkers: Math.min(require("node:os").availableParallelism(), 3),
  workerIdleMemoryLimit: "1500MB",
}
