import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import ts from "typescript-eslint";

// ESLint refuses two copies of one plugin, and Expo's configuration brings its own.
const importPlugin = expo.find(({ plugins }) => plugins?.import).plugins.import;

const APP = "apps/mobile/src";
const SERVER = "apps/server/src";
const TESTS = ["**/__tests__/**", "e2e/**"];

/** `layer` may import nothing from the folders in `forbidden`. */
const keepOut = (root, layer, forbidden) => ({
  target: `${root}/${layer}`,
  from: forbidden.map((folder) => `${root}/${folder}`),
  message: "Imports run one way: see docs/architecture.md.",
});

const layers = [
  keepOut(APP, "screens", ["services"]),
  keepOut(APP, "components", ["screens"]),
  keepOut(APP, "ui", ["screens", "components", "navigation", "state", "services"]),
  keepOut(APP, "hooks", ["screens", "components", "navigation", "ui", "state", "services"]),
  keepOut(APP, "state", ["screens", "components", "navigation", "ui"]),
  keepOut(APP, "services", ["screens", "components", "navigation", "ui", "state"]),
  keepOut(APP, "wording", ["screens", "components", "navigation", "ui", "state", "services"]),
  keepOut(APP, "theme.ts", ["screens", "components", "navigation", "ui", "state", "services"]),
  keepOut(SERVER, "routes", ["storage"]),
  keepOut(SERVER, "actions", ["routes"]),
  keepOut(SERVER, "storage", ["routes", "actions", "geo"]),
  keepOut(SERVER, "geo", ["routes", "actions", "storage"]),
  keepOut(SERVER, "services", ["routes", "actions", "storage"]),
  { target: "packages/core", from: "apps" },
  { target: APP, from: "apps/server" },
  { target: SERVER, from: "apps/mobile" },
];

const banImports = (group, message) => ["error", { patterns: [{ group, message }] }];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "data", "test-results", "playwright-report"]),
  js.configs.recommended,
  { files: ["apps/mobile/**"], extends: [expo] },
  ts.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: layers }],
      // tsc checks these, many times faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unsafe-argument": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-member-access": "error",
      "@typescript-eslint/no-unsafe-return": "error",
    },
  },
  {
    files: ["packages/core/src/**"],
    rules: {
      "no-restricted-imports": banImports(["node:*", "react*"], "Core is pure."),
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Pass the time in." },
      ],
    },
  },
  {
    files: [`${APP}/ui/**`],
    rules: {
      "no-restricted-imports": banImports(["@ride-cargo/core"], "The kit knows nothing of orders."),
    },
  },
  {
    files: [`${APP}/**/*.tsx`],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message:
            "React Native throws on text outside a text component, which a browser lets pass.",
        },
      ],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["apps/mobile/*.js", "apps/mobile/__tests__/**", "**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
