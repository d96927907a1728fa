// The input rules of screens, groups and commands, for the app's forms and the server alike.
import { z } from "zod";
import { FITS, ROTATIONS } from "./commands.js";

export const CAPABILITIES = ["groups", "schedules", "admin", "offline", "rotation"];
const PLAYER_NAME_MAX = 40;
const GROUP_NAME_MAX = 60;
export const MAX_GROUP_MEMBERS = 2000;
export const MAX_STORED_PLAYLISTS = 20;

const name = (max) =>
  z
    .string()
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " ").trim())
    .min(1, "Give it a name")
    .max(max, `Use at most ${max} characters`)
    .regex(/^[^\u0000-\u001f]*$/, "Leave out control characters");

const ids = (max) =>
  z
    .array(z.uuid().toLowerCase())
    .max(max)
    .overwrite((list) => [...new Set(list)]);

export const playerName = name(PLAYER_NAME_MAX);

export const playerChanges = z
  .object({
    name: playerName,
    sound: z.boolean(),
    label: z.boolean(),
    cityId: z.union([z.string().max(20), z.int()]),
    storePlaylistIds: ids(MAX_STORED_PLAYLISTS),
  })
  .partial();

export const groupInput = z.object({
  name: name(GROUP_NAME_MAX),
  playerIds: ids(MAX_GROUP_MEMBERS),
});

const content = z.union(
  [
    z.strictObject({ artworkId: z.uuid().toLowerCase() }),
    z.strictObject({ playlistId: z.uuid().toLowerCase() }),
    z.strictObject({ resumeSchedule: z.literal(true) }),
  ],
  "Give one of artworkId, playlistId or resumeSchedule: true",
);

const SHARED_COMMANDS = [
  z.object({ kind: z.enum(["play", "pause", "next", "prev"]), payload: z.object({}).nullish() }),
  z.object({ kind: z.literal("setContent"), payload: content }),
  z.object({ kind: z.literal("setFit"), payload: z.object({ fit: z.enum(FITS) }) }),
  z.object({
    kind: z.literal("setRotation"),
    payload: z.object({ rotation: z.literal(ROTATIONS) }),
  }),
];

export const commandInput = z.discriminatedUnion("kind", [
  ...SHARED_COMMANDS,
  z.object({
    kind: z.literal("applyUpdate"),
    payload: z
      .object({
        version: z
          .string()
          .regex(/^[\w.+-]{1,32}$/)
          .optional(),
      })
      .nullish(),
  }),
]);

/** `playerIds` narrows the command to some members, as when retrying for those that missed it. */
export const groupCommandInput = z.discriminatedUnion(
  "kind",
  SHARED_COMMANDS.map((command) =>
    command.extend({ playerIds: ids(MAX_GROUP_MEMBERS).optional() }),
  ),
);
