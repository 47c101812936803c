import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import i18next from "eslint-plugin-i18next";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TESTS = ["**/tests/**", "**/jest.*"];

const NO_DEV = {
  group: ["**/dev/**", "@campfern/dev"],
  message: "The dev entry hands stand-ins in. Production code never imports them.",
};

/** Imports run one way. `layers` are those that `files` may not reach up to. */
const below = (files, layers) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [NO_DEV, { regex: `^(\\.\\./)+(${layers})/`, message: "Imports run one way." }] },
    ],
  },
});

// Jest and Chromium have all of these, so only this rule notices that a phone does not.
const NOT_IN_HERMES = [
  ...["DisplayNames", "ListFormat", "RelativeTimeFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
  { property: "toSorted" },
].map((feature) => ({ ...feature, message: "Hermes does not have it." }));

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "**/test-results/"]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "prefer-const": "error",
      // These parse every imported library, which takes minutes and trips on newer syntax.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{backend,bench,dev,e2e,.ci}/**", "*/scripts/**", "**/*.config.*", ...TESTS],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  {
    files: ["frontend/src/tests/**", "frontend/__mocks__/**", "frontend/jest.*"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["{backend,common,frontend}/**/*.js"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [NO_DEV] }] },
  },
  below(["backend/app/services/**/*.js"], "api|commands"),
  below(["backend/app/{models,db,core}/**/*.js"], "api|commands|services"),
  below(["frontend/src/{components,hooks,context}/**/*.js"], "screens"),
  below(["frontend/src/{services,utils}/**/*.js"], "screens|components|hooks|context"),
  below(["frontend/src/database/**/*.js"], "screens|components|hooks|context|services"),
  {
    files: ["frontend/src/**/*.js", "frontend/App.js", "common/src/**/*.js"],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: ["aria-label", "alt", "label", "title", "subtitle", "hint", "placeholder"],
          },
        },
      ],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: "Hermes does not have the v flag." },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal",
          message: "Even a space outside Text crashes a phone.",
        },
        {
          selector: "Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]",
          message: "Use Start and End, so that the layout mirrors in Arabic.",
        },
      ],
    },
  },
]);
