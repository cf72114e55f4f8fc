const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// A layer may import only from the layers after it.
const LAYERS = [
  "scripts",
  "dev",
  "test",
  "index.ts",
  "app",
  "components",
  "lib/hooks",
  "lib/state",
  "lib/device",
  "constants",
  "lib/rules",
];

module.exports = defineConfig([
  { ignores: ["dist", "**/.expo", "test-results", "ios", "android"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: LAYERS.slice(1).map((target, at) => ({ target, from: LAYERS.slice(0, at + 1) })) },
      ],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["lib/rules/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "@react*", "expo*", "@expo*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Rules take the time as an argument." },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
