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

// The code with platform branches, and the flows that a site visit depends on.
const ANDROID_DIRECTORIES = [
  "components",
  "services",
  "theme",
  "features/{camera,photos,session,share-link,visits}",
]

function listTestPatterns(platform) {
  if (platform === "ios") return ["<rootDir>/src/**/*.test.{ts,tsx}"]
  const directories = process.env.ANDROID_TESTS === "all" ? ["*"] : ANDROID_DIRECTORIES
  return directories.map((directory) => `<rootDir>/src/${directory}/**/*.test.tsx`)
}

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/setup/environment.js",
    setupFilesAfterEnv: ["<rootDir>/tests/setup/native-mocks.ts", "<rootDir>/tests/setup/hooks.ts"],
    testMatch: listTestPatterns(platform),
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
  testSequencer: "<rootDir>/tests/setup/sequencer.js",
  testTimeout: 120_000,
  maxWorkers: Math.min(require("node:os").availableParallelism(), 3),
  workerIdleMemoryLimit: "1500MB",
}
