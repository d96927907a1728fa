import { Platform } from "react-native";
import { registerApp } from "../app/registerApp";

// Browser tests run one bundle against many servers, so the page may name its own.
const apiUrl = globalThis.ORIEL_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

// Required here, since each side's modules throw when loaded on the other.
const { createParts } =
  Platform.OS === "web" ? require("./browser/parts.js") : require("../app/device/parts");

// The services are left within reach of a console, and of the test that walks every language.
globalThis.oriel = registerApp({
  apiUrl,
  ...createParts({ sentryDsn: globalThis.ORIEL_SENTRY_DSN ?? process.env.EXPO_PUBLIC_SENTRY_DSN }),
});
