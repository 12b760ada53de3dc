import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

function forbidImports(files, folders) {
  const message = "Imports run one way: see docs/architecture.md.";
  return {
    files,
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group: folders, message }] }] },
  };
}

const outsideTheApp = ["**/dev/**", "**/server/**"];
const userInterface = ["@/app/**", "@/components/**", "@/hooks/**"];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "data/", "mobile/ios/", "mobile/android/"]),
  { files: ["mobile/**/*.{ts,tsx}", "dev/app/**/*.ts"], extends: [expo] },
  {
    files: ["**/*.{js,cjs}"],
    extends: [js.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    // TypeScript already resolves every import, with the path aliases.
    rules: { "import/no-unresolved": "off", eqeqeq: "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  forbidImports(["core/**"], ["**/dev/**", "**/server/**", "**/mobile/**"]),
  forbidImports(["server/**"], ["**/dev/**", "**/mobile/**"]),
  forbidImports(["mobile/**"], outsideTheApp),
  forbidImports(["mobile/{features,stores}/**"], [...outsideTheApp, ...userInterface]),
  forbidImports(
    ["mobile/{database,services}/**"],
    [...outsideTheApp, ...userInterface, "@/features/**"],
  ),
]);
