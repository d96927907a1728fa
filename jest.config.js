const COMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@sentry",
  "@shopify",
  "@noble",
  "standard-navigation",
  "suncalc",
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/app"],
  testMatch: ["**/*.test.{js,jsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/app/setup.cjs"],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { testTimeout: 60_000, projects: [phone("ios"), phone("android")] };
