const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only the layers after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "store",
  "services",
  "utils",
  "config",
  "types",
  "domain",
];
const TOOL_DIRECTORIES = [
  "eight-d",
  "a3",
  "rca",
  "fmea",
  "spc",
  "oee",
  "msa",
  "five-s",
  "vsm",
  "kaizen",
  "loto",
];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index), "dev", "testing", "server", "e2e"].map(
    (directory) => `./${directory}`,
  ),
}));
const toolZones = TOOL_DIRECTORIES.map((tool) => ({
  target: `./components/${tool}`,
  from: TOOL_DIRECTORIES.filter((other) => other !== tool).map(
    (other) => `./components/${other}`,
  ),
}));
const entryZones = [
  { target: "./index.ts", from: ["./dev", "./testing"] },
  { target: "./server/src", from: ["./dev", "./server/dev", "./server/test"] },
];

// A prop, an object key or a variable that holds classes.
const CLASS_NAME_OWNER =
  ":matches(JSXAttribute[name.name=/[cC]lassName$/], Property[key.name='className'], VariableDeclarator[id.name=/ClassName$|CLASS_NAME/])";
// These work in the browser preview and fail on a phone.
const BROWSER_ONLY_CLASSES =
  "(^|\\s)(grid|grid-cols-\\S+|block|inline|inline-\\S+|table|table-\\S+|static|fixed|sticky|tabular-nums|space-[xy]-\\S+|divide-\\S+|ring-\\S+|outline-\\S+|bg-gradient-\\S+|backdrop-\\S+|object-\\S+|order-\\S+|overflow-(auto|x-\\S+|y-\\S+)|truncate|whitespace-\\S+|break-\\S+|[wh]-fit|border-none|shadow-inner|hover:\\S+)(\\s|$)";
const REMOUNTING_CLASSES =
  "(^|\\s)-?(active:|shadow|transition|animate-|scale-|rotate-|translate-)";
const HERMES_MESSAGE = "Hermes does not provide this on every supported phone.";
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "crypto", property: "getRandomValues" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "supportedValuesOf" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "Locale" },
  { property: "formatToParts" },
  { property: "formatRange" },
  { property: "throwIfAborted" },
  { object: "RegExp", property: "escape" },
  { object: "Uint8Array", property: "fromBase64" },
  { property: "toBase64" },
];
const MISSING_GLOBALS = [
  "Temporal",
  "Iterator",
  "FinalizationRegistry",
  "Buffer",
  "document",
  "localStorage",
  "location",
  "window",
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "types/api.ts", "test-results/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    linterOptions: { noInlineConfig: true },
    rules: {
      // The type check covers these, and each one parses every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
          pathGroups: [
            { pattern: "@/**", group: "external", position: "after" },
          ],
          pathGroupsExcludedImportTypes: [],
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // These evaluate a module on first use instead of at start-up.
    files: ["dev/index.tsx", "services/export/excel/loadXlsx.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: [
      ...LAYERS.map((layer) => `${layer}/**`),
      "index.ts",
      "server/src/**",
    ].map((pattern) =>
      pattern.endsWith("**") ? `${pattern}/*.{ts,tsx}` : pattern,
    ),
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...toolZones, ...entryZones] },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: [...TEST_FILES, "config/theme.ts"],
    rules: {
      "no-restricted-globals": ["error", ...MISSING_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `${CLASS_NAME_OWNER} :matches(Literal[value=/${BROWSER_ONLY_CLASSES}/], TemplateElement[value.raw=/${BROWSER_ONLY_CLASSES}/])`,
          message: "NativeWind does not support this class on a phone.",
        },
        {
          selector: "Literal[value=/^#[0-9a-fA-F]{6}$/]",
          message: "Read colours from config/theme.ts.",
        },
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        {
          // Iterator helpers, as in map.values().filter(...).
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: HERMES_MESSAGE,
        },
        {
          selector: `${CLASS_NAME_OWNER} :matches(ConditionalExpression, LogicalExpression) :matches(Literal[value=/${REMOUNTING_CLASSES}/], TemplateElement[value.raw=/${REMOUNTING_CLASSES}/])`,
          message:
            "NativeWind remounts a component that gains or loses this class. Keep it constant.",
        },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message:
                "Import lucide-react-native/icons/<name>; the index adds 2 MB.",
            },
            {
              name: "@date-fns/tz",
              message:
                "It needs Intl polyfills on Hermes. Use getUtcOffsetMs from utils/dates.",
            },
            {
              name: "react-native",
              importNames: ["Alert"],
              message: "Use useConfirmation.",
            },
            {
              name: "react-native",
              importNames: ["KeyboardAvoidingView", "SafeAreaView"],
              message:
                "These fail edge to edge on Android. Use Screen or Sheet.",
            },
            { name: "expo-file-system/legacy", message: "Use File and Paths." },
          ],
        },
      ],
    },
  },
]);
