const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

const PARTS = ["app", "server", "display", "os"];
const TOOLING = ["dev", "test", "bench"];
const TESTS = ["**/*.test.{js,jsx}"];

const boundaries = [
  { target: "core", from: [...PARTS, ...TOOLING, "locales"] },
  { target: "index.js", from: [...TOOLING, "server", "display", "os"] },
  ...PARTS.map((part) => ({
    target: part,
    from: [...PARTS.filter((other) => other !== part), ...TOOLING],
  })),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "dev/.data/", "test/.output/"] },
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
    },
    // Reading every dependency's exports costs most of a run and finds nothing of ours.
    settings: { "import/ignore": ["node_modules", "\\.json$"] },
  },
  {
    files: ["{server,os,dev,test,bench,locales}/**", "display/build.js", "*.config.js", ...TESTS],
    languageOptions: { globals: globals.node },
    // These two guard what Expo inlines into the app; Node reads its environment as it likes.
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  { files: ["app/**/*.test.{js,jsx}", "test/app/**"], languageOptions: { globals: globals.jest } },
  {
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones: boundaries }] },
  },
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["node:*", "react*", "expo*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the time as an argument." },
      ],
    },
  },
  {
    files: ["{app,display}/**/*.jsx"],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: ["label", "title", "subtitle", "message", "placeholder", "alt", "aria-label"],
          },
          callees: { exclude: [".*"] },
          "object-properties": { include: ["label", "title", "subtitle", "message"] },
        },
      ],
    },
  },
]);
