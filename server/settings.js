import { resolve } from "node:path";
import { z } from "zod";
import { isSecureAddress } from "../core/addresses.js";

const WEATHER_FIELD = /^(tempC|windMs|condition)\s*=\s*(\S+)$/;

const address = (protocol, error) => z.url({ protocol, error, abort: true });

const webAddress = address(/^https?$/, "must be an https address").refine(
  isSecureAddress,
  "must be an https address (http is accepted for loopback only)",
);

const weatherFields = z
  .string()
  .transform((text) => text.split(",").map((pair) => WEATHER_FIELD.exec(pair.trim())?.slice(1)))
  .refine((pairs) => pairs.every(Boolean), "must look like tempC=now.temp,windMs=now.wind")
  .transform(Object.fromEntries);

const portError = { error: "must be a port number" };

const REQUIRED = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PUBLIC_URL: webAddress
    .refine((text) => new URL(text).pathname === "/", "must have no path")
    .transform((text) => new URL(text).origin),
  SIGNING_SECRET: z.string().min(32, "must have 32 characters or more"),
  MEDIA_DIR: z.string().transform((path) => resolve(path)),
  SMTP_URL: address(/^smtps?$/, "must start with smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must hold an email address"),
};

const OPTIONAL = {
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError),
  HOST: z.string(),
  TRUST_PROXY: z.string().transform(readTrustProxy),
  STUDIO_URL: webAddress,
  PAYOUT_KEY: z.string().min(32, "must have 32 characters or more"),
  WEATHER_URL: address(/^https?$/, "must be an http or https address").refine(
    (text) => text.includes("{lat}") && text.includes("{lon}"),
    "must contain {lat} and {lon}",
  ),
  WEATHER_FIELDS: weatherFields,
};

const schema = z.object(OPTIONAL).partial().extend(REQUIRED);

function readTrustProxy(text) {
  // To Express, `true` means believing whatever address a caller claims. One proxy is what is meant.
  if (text === "true") return 1;
  if (text === "false") return 0;
  return /^\d+$/.test(text) ? Number(text) : text;
}

/** Reads the environment, or throws one line that names everything missing or wrong. */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = schema.safeParse(given);
  if (error) {
    const missing = Object.keys(REQUIRED).filter((name) => !given[name]);
    const faults = error.issues
      .filter(({ path }) => given[path[0]])
      .map(({ path, message }) => `${path[0]} ${message}.`);
    if (missing.length > 0) faults.unshift(`Missing settings: ${missing.join(", ")}.`);
    throw new Error(faults.join(" "));
  }

  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    signingSecret: env.SIGNING_SECRET,
    mediaDir: env.MEDIA_DIR,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    port: env.PORT ?? 3000,
    host: env.HOST ?? "127.0.0.1",
    trustProxy: env.TRUST_PROXY ?? 0,
    studioUrl: env.STUDIO_URL ?? `${env.PUBLIC_URL}/studio`,
    payoutKey: env.PAYOUT_KEY ?? null,
    weatherUrl: env.WEATHER_URL ?? null,
    weatherFields: env.WEATHER_FIELDS ?? {},
  };
}
