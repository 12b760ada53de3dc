// These libraries ship modern modules or JSX, which Jest has to compile.
const UNCOMPILED =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-error-boundary";

function project(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // The file that Metro takes. The prebuilt one that Jest would find lacks its worklets.
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      "/node_modules/.*/(plugin|babel-preset)/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setUp.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Screens are tested as both phones render them; plain logic is the same on either.
  projects: [project("ios", ["**/*.test.ts?(x)"]), project("android", ["**/*.test.tsx"])],
};
