const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const jestPlugin = require("eslint-plugin-jest");
const typescriptEslint = require("typescript-eslint");

// The directories of src/, from the top layer down. Each may import from every later row; see docs/architecture.md.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["atoms"],
  ["services"],
  ["database", "formats", "api"],
  ["utils"],
  ["constants"],
  ["data"],
  ["i18n", "assets"],
];

function allowImports(fromType, types) {
  return { from: { element: { type: fromType } }, allow: { to: { element: { types } } } };
}

const layerPolicies = LAYERS.slice(0, -1).flatMap((types, index) =>
  types.map((type) => allowImports(type, LAYERS.slice(index + 1).flat())),
);

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "artifacts", "android", "ios", "coverage"] },
  expoConfig,
  {
    // TypeScript already checks these, and much faster.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/named": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: { attributes: false } }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-condition": ["error", { allowConstantLoopConditions: true }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/return-await": ["error", "error-handling-correctness-only"],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      eqeqeq: "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    plugins: { boundaries },
    settings: {
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
      "boundaries/elements": [...LAYERS.flat(), "platform"].map((type) => ({
        type,
        pattern: `src/${type}`,
        partialMatch: false,
      })),
      "boundaries/legacy-templates": false,
    },
    rules: {
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          message: "{{ from.element.type }} may not import {{ to.element.type }} (docs/architecture.md)",
          policies: [
            ...layerPolicies,
            allowImports("platform", ["api", "utils", "constants", "data", "i18n", "assets"]),
          ],
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: ["@dev/*", "@test/*", "node:*"], message: "The app ships without dev/, test/ and Node." },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.test.{ts,tsx}"],
    ignores: ["e2e/**"],
    extends: [jestPlugin.configs["flat/recommended"], jestPlugin.configs["flat/style"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*", "fc.assert"] }],
      // Jest's asymmetric matchers and mock records are typed as any.
      "@typescript-eslint/no-unsafe-assignment": "off",
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    files: ["**/*.config.js", "plugins/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
