require("react-native-gesture-handler/jestSetup");

// Hermes lacks these, and Node would hide a call to one.
for (const api of [
  "PluralRules",
  "RelativeTimeFormat",
  "DisplayNames",
  "ListFormat",
  "Locale",
  "supportedValuesOf",
]) {
  delete Intl[api];
}

// Native modules, by the mocks that their makers publish.
jest.doMock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.doMock("expo-video", () => require("./video.js"));
jest.doMock("expo-linking", () => ({
  createURL: (path) => `oriel://${path}`,
  openURL: jest.fn(async () => true),
}));

// Nothing is laid out under Jest, so lists are told that they fill a phone.
jest.doMock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(195, 100),
  };
});

require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });
