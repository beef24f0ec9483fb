const SHIPPED_UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@shopify/flash-list",
  "@tamagui",
  "i18n-js",
  "make-plural",
];

// Jest runs what needs React Native. The pure folders and the server run under Vitest.
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testPathIgnorePatterns: ["<rootDir>/src/(guidance|voice)/"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup.js",
    "<rootDir>/test/fakes/interface.ts",
    "<rootDir>/test/fakes/platform.ts",
    "<rootDir>/test/fakes/voice.ts",
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED.join("|")}))`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
  testTimeout: 60_000,
};
