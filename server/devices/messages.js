// What a display may say about itself, over HTTP and over its socket.
import { z } from "zod";
import { CAPABILITIES } from "../../core/players.js";
import { isTimeZone } from "../../core/scheduleZones.js";

export const REPORTED_STATUSES = ["online", "playing", "paused", "error"];
const MAX_STORED_WORKS = 5000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const storable = (text) =>
  text
    .toWellFormed()
    .replace(/\p{Cc}/gu, " ")
    .trim();
const shortText = (max) => z.string().max(max).overwrite(storable);

// A newer player may report capabilities that this server has not heard of.
const capabilities = z
  .array(z.string().max(40))
  .max(40)
  .overwrite((names) => [...new Set(names)].filter((name) => CAPABILITIES.includes(name)));

const osVersion = shortText(80);
const artworkId = z.guid().toLowerCase();
const ignoredIfWrong = (schema) => schema.optional().catch(undefined);

export const deviceInput = z.object({
  model: shortText(120).min(1),
  osType: z.enum(["vendorOS", "generic"]),
  osVersion,
  capabilities,
});

export const storageReport = z.object({
  artworkIds: z.array(artworkId).max(MAX_STORED_WORKS),
  current: z
    .object({ artworkId, share: z.number().min(0).max(1) })
    .nullable()
    .default(null),
  full: z.boolean().default(false),
  usedBytes: z.number().min(0).default(0),
});

export const displayMessage = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("hello"),
    protocol: ignoredIfWrong(z.number()),
    token: ignoredIfWrong(z.string()),
    tz: ignoredIfWrong(z.string().refine(isTimeZone)),
    osVersion: ignoredIfWrong(osVersion),
    capabilities: ignoredIfWrong(capabilities),
  }),
  z.object({
    type: z.literal("status"),
    status: z.enum(REPORTED_STATUSES),
    nowPlaying: ignoredIfWrong(artworkId),
    storage: ignoredIfWrong(storageReport),
  }),
  z.object({
    type: z.literal("ack"),
    id: z.string(),
    ok: z.boolean(),
    error: ignoredIfWrong(z.string().overwrite((text) => storable(text.slice(0, 200)))),
  }),
  z.object({ type: z.literal("ping"), sentAt: ignoredIfWrong(z.number()) }),
]);

/** The message as the schema reads it, or undefined for anything else. */
export function readMessage(schema, data) {
  try {
    return schema.safeParse(JSON.parse(data)).data;
  } catch {
    return undefined;
  }
}
