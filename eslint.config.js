import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const phoneCode = [
  "apps/mobile/**/*.{js,ts,tsx}",
  "dev/mobile/**/*.{ts,tsx}",
  "dev/stand-ins/phone/**/*.{ts,tsx}",
  "benchmarks/app/**/*.{js,ts,tsx}",
];
const tests = ["**/tests/**", "**/__tests__/**", "**/e2e/**", "**/*.test.*"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "data", "apps/mobile/{ios,android}"]),
  {
    ignores: phoneCode,
    extends: [js.configs.recommended, typescript.configs.strict],
  },
  {
    files: phoneCode,
    extends: [expo],
    // tsc checks these, and they cost minutes by parsing every imported library.
    rules: {
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["apps/**/*.{ts,tsx}", "packages/**/*.ts"],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/dev/**"],
              message: "Shipped code never imports dev/.",
            },
          ],
        },
      ],
    },
  },
);
