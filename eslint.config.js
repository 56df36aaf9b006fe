const expoConfig = require("eslint-config-expo/flat")
const { defineConfig, globalIgnores } = require("eslint/config")

const SOURCE_DIRECTORY = "apps/mobile/src"
const TEST_FILES = ["**/*.test.{ts,tsx}", "apps/mobile/tests/**", "e2e/**"]

/** The directories that each directory of the app may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ["features", "sync", "components", "api", "services", "theme", "lib"],
  features: ["sync", "components", "api", "services", "theme", "lib"],
  sync: ["api", "services", "lib"],
  components: ["api", "services", "theme", "lib"],
  api: ["services", "lib"],
  services: ["lib"],
  theme: [],
  lib: [],
}

const importZones = [
  { target: [SOURCE_DIRECTORY, "apps/mobile/index.tsx"], from: "apps/mobile/dev" },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `${SOURCE_DIRECTORY}/${directory}`,
    from: SOURCE_DIRECTORY,
    except: [directory, ...allowedDirectories],
  })),
]

const barrelImports = ["lucide-react-native", "date-fns"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import from a subpath: Metro bundles the whole barrel file.",
}))

module.exports = defineConfig([
  globalIgnores(["**/{.venv,.expo,dist}", "test-results", "apps/mobile/src/api/schema.d.ts"]),
  expoConfig,
  {
    languageOptions: { globals: { __dirname: "readonly" } },
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      "max-lines": ["error", 300],
      // TypeScript checks these, and much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-restricted-imports": ["error", { paths: barrelImports }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/sync/**`],
    rules: { "no-restricted-imports": ["error", "react", "react-native", "zustand"] },
  },
])
