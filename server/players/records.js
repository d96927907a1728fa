// The shapes of the answers about screens, for the OpenAPI description.
import { z } from "zod";
import { FITS, ROTATIONS } from "../../core/commands.js";
import { CAPABILITIES } from "../../core/players.js";
import { artworkRecord } from "../catalogue/present.js";
import { cityRecord } from "../cities/routes.js";
import { deviceInput, REPORTED_STATUSES, storageReport } from "../devices/messages.js";
import { pageOf } from "../http/paging.js";

export const deviceRecord = z
  .object({ id: z.uuid(), token: z.string(), code: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: "Device" });

const shownArtwork = artworkRecord.omit({
  artistId: true,
  description: true,
  durationSec: true,
  hasAudio: true,
  accessTier: true,
  licensed: true,
  downloadBytes: true,
});

export const playerRecord = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    name: z.string(),
    model: z.string(),
    osType: deviceInput.shape.osType,
    osVersion: z.string(),
    capabilities: z.array(z.enum(CAPABILITIES)),
    status: z.enum(["offline", ...REPORTED_STATUSES]),
    nowPlaying: z.uuid().nullable(),
    nowPlayingArtwork: shownArtwork.nullable(),
    fit: z.enum(FITS),
    rotation: z.literal(ROTATIONS),
    sound: z.boolean(),
    label: z.boolean().describe("Whether the wall names each work as it begins"),
    city: cityRecord.nullable(),
    tz: z.string().nullable(),
    lastSeen: z.iso.datetime(),
    groupId: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Player" });

export const playerDetailRecord = playerRecord
  .extend({
    groupName: z.string().nullable(),
    storePlaylistIds: z.array(z.uuid()),
    storage: storageReport.nullable(),
    offlineUntil: z.iso.datetime().nullable(),
    state: z.looseObject({}).describe("The state of the display protocol"),
  })
  .meta({ id: "PlayerDetail" });

export const commandRecord = z
  .object({
    id: z.uuid(),
    playerId: z.uuid(),
    kind: z.string(),
    payload: z.looseObject({}),
    state: z.enum(["queued", "sent", "acked", "failed", "expired"]),
    error: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Command" });

export const batchRecord = pageOf(
  commandRecord.extend({ groupId: z.uuid(), playerName: z.string() }),
)
  .extend({ id: z.uuid() })
  .meta({ id: "GroupCommand" });

export const groupRecord = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    name: z.string(),
    playerIds: z.array(z.uuid()),
    onlineCount: z.int(),
    scheduleCount: z.int(),
    previews: z.array(playerRecord).describe("The first four members"),
  })
  .meta({ id: "ScreenGroup" });

export const scheduleRecord = z
  .object({
    id: z.uuid(),
    targetType: z.enum(["player", "group"]),
    targetId: z.uuid(),
    targetName: z.string(),
    playlistId: z.uuid(),
    playlistName: z.string(),
    weekdays: z.array(z.int()).describe("Sunday is 0"),
    start: z.string(),
    end: z.string(),
    tz: z.string(),
  })
  .meta({ id: "Schedule" });

export const savedScheduleRecord = scheduleRecord.extend({
  morning: scheduleRecord.nullish().describe("With splitAtMidnight, the entry after midnight"),
});
