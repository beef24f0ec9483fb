import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "test/**", "e2e/*.ts"];
const PURE = ["domain", "src/guidance", "src/voice"];
const ADAPTERS = ["src/services", "src/storage", "src/config"];
const INTERFACE = ["src/screens", "src/components", "src/nav", "src/styles"];
const APP = [...INTERFACE, "src/state", ...ADAPTERS];
const TOOLS = ["cli", "scripts", "bench", "e2e", "test"];

const forbid = (target, from) => ({ target, from, message: "See docs/architecture.md." });
const ONE_WAY_IMPORTS = [
  forbid(["src/components", "src/styles"], ["src/screens"]),
  forbid(["src/state"], INTERFACE),
  forbid(ADAPTERS, [...INTERFACE, "src/state"]),
  forbid(["src/guidance", "src/voice", "sandbox"], APP),
  forbid(["src", "index.ts", "domain"], ["server", "sandbox", ...TOOLS]),
  forbid(["domain", "server"], ["src", "sandbox", ...TOOLS]),
  forbid(["sandbox"], TOOLS),
];

const IMPURE_PACKAGES =
  "^(node:|react|@react-|expo|@expo|@sentry|@tamagui|@tanstack|zustand|fastify)";
const IMPURE_GLOBALS = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "setTimeout",
  "setInterval",
  "requestAnimationFrame",
  "performance",
  "process",
  "navigator",
  "window",
  "document",
];
const STAY_PURE = "Pure code is given the time and the outside world as arguments.";

const SPOKEN_PROPS =
  "/^(aria-label|accessibilityLabel|accessibilityHint|placeholder|title|label)$/";
const TRANSLATE = "Text comes from assets/translations.";

export default defineConfig(
  globalIgnores(["dist", ".expo", "android", "ios", "test-results"]),
  expo,
  typescript.configs.recommended,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // TypeScript checks these already, and each parses every imported package again.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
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
      "import/no-restricted-paths": ["error", { zones: ONE_WAY_IMPORTS }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: PURE.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: IMPURE_PACKAGES, message: STAY_PURE }] },
      ],
      "no-restricted-globals": [
        "error",
        ...IMPURE_GLOBALS.map((name) => ({ name, message: STAY_PURE })),
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: STAY_PURE },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: STAY_PURE },
      ],
    },
  },
  {
    files: ["src/**/*.tsx"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "JSXText[value=/\\S/]", message: TRANSLATE },
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=/\\w/]",
          message: TRANSLATE,
        },
        { selector: `JSXAttribute[name.name=${SPOKEN_PROPS}] > Literal`, message: TRANSLATE },
      ],
    },
  },
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    // Jest loads its mocks, and Metro its assets, only through `require`.
    files: ["**/*.cjs", ...TESTS],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["src/**"],
    rules: {
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|wav|mp3|json)$"] }],
    },
    ignores: TESTS,
  },
);
