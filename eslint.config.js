const { fixupPluginRules } = require("@eslint/compat")
const expo = require("eslint-config-expo/flat")
const prettier = require("eslint-config-prettier/flat")
const reactNative = require("eslint-plugin-react-native")
const { defineConfig } = require("eslint/config")
const globals = require("globals")
const typescript = require("typescript-eslint")

const TESTS = ["**/__tests__/**", "e2e/**"]

// No test runs Hermes, the phones' JavaScript engine, so a rule has to know what it lacks.
const NOT_IN_HERMES = [
  ...[
    "RelativeTimeFormat",
    "DisplayNames",
    "PluralRules",
    "ListFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  ...["formatToParts", "toSorted"].map((property) => ({ property })),
].map((rule) => ({ ...rule, message: "Hermes lacks it." }))

function forbidImports(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
    },
  }
}

module.exports = defineConfig([
  {
    ignores: ["dist", "**/.expo", "**/test-results", "frontend/{android,ios}"],
  },
  { files: ["frontend/**"], extends: [expo] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["frontend/**"],
    extends: [typescript.configs.recommended],
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
    rules: { "no-undef": "error", "no-unused-vars": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["frontend/**/*.{ts,tsx}"],
    plugins: { "react-native": fixupPluginRules(reactNative) },
    rules: {
      "react-native/no-inline-styles": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-unused-styles": "error",
      // TypeScript checks imports.
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["{frontend,contract}/**"],
    rules: { "no-restricted-properties": ["error", ...NOT_IN_HERMES] },
  },
  forbidImports(
    ["frontend/app/**"],
    ["axios", "@/api/rest/client"],
    "Screens use hooks."
  ),
  forbidImports(
    ["frontend/components/**"],
    [
      "axios",
      "@/app/**",
      ...["auth", "cache", "push", "socket"].map((name) => `@/api/${name}/**`),
      "@/api/rest/client",
    ],
    "A shared component shows what it is given."
  ),
  forbidImports(
    ["frontend/{api,constants,utils}/**"],
    ["@/app/**", "@/components/**", "@/hooks/**"],
    "Imports point inward."
  ),
  forbidImports(
    ["backend/src/domain/**"],
    ["../**"],
    "The domain imports no outer layer."
  ),
  forbidImports(
    ["backend/src/application/**"],
    ["../infrastructure/**", "../interface/**"],
    "Imports point inward."
  ),
  prettier,
])
