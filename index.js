import { createParts } from "./app/device/parts";
import { registerApp } from "./app/registerApp";
import { isSecureAddress } from "./core/addresses.js";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!isSecureAddress(apiUrl)) {
  throw new Error("EXPO_PUBLIC_API_URL must be the https address of an Oriel server.");
}

registerApp({ apiUrl, ...createParts({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }) });
