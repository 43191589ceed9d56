const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const NOT_SHIPPED = {
  regex: "^(@|\\.{1,2}(/\\.\\.)*)/(dev|test)/",
  message: "Nothing that ships may import dev/ or test/.",
};
const NOT_PURE = {
  regex: "^(react|expo|@expo|@react|zustand|@/(app|components|services|stores|widget)/)",
  message: "This folder is plain TypeScript, with no React and no device.",
};

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", "**/.expo", "**/expo-env.d.ts", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    ignores: ["dev/**", "test/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [NOT_SHIPPED] }] },
  },
  {
    files: ["{forecast,advice,language,input}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [NOT_SHIPPED, NOT_PURE] }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
