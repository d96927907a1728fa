import { z } from "zod";
import { REPORT_EVERY_MS, faultSchema, isUpdating, updateSchema } from "../../core/boxReport.js";
import { isNewer, manifestSchema } from "../../core/release.js";

const SILENT_AFTER_MS = 3 * REPORT_EVERY_MS;

const moment = z.iso.datetime();

export const readinessRecord = z.object({
  id: z.guid(),
  name: z.string(),
  ready: z.boolean(),
  itemCount: z.int(),
  storedCount: z.int(),
  lockedCount: z.int(),
  missingCount: z.int(),
  missingTitles: z.array(z.string()),
});

export const adminRecord = z.object({
  playerId: z.guid(),
  pinSet: z.boolean(),
  pinSalt: z.string(),
  lockedUntil: moment.nullable(),
  autoRecovery: z.boolean(),
  offlineExhibition: z.boolean(),
  offlinePlaylistId: z.guid().nullable(),
  exhibition: readinessRecord.nullable(),
  installedVersion: z.string(),
  hasKey: z.boolean(),
  available: manifestSchema.extend({ notes: z.string(), publishedAt: moment }).nullable(),
  update: updateSchema
    .extend({ reason: updateSchema.shape.reason.or(z.literal("silent")), at: moment })
    .nullable(),
  faults: z.array(faultSchema.extend({ at: moment, endedAt: moment.nullable() })),
});

const toIso = (instant) => (instant === null ? null : new Date(instant).toISOString());

// A box remembers what happened under its last owner; the present one is not shown that.
function presentUpdate({ report, pairedAt }, isSilent) {
  const update = report?.update;
  if (!update || update.at < pairedAt) return null;
  const isLost = isUpdating(update) && isSilent;
  return { ...update, ...(isLost && { phase: "failed", reason: "silent" }), at: toIso(update.at) };
}

const presentFaults = ({ report, pairedAt }, isSilent) =>
  (report?.faults ?? [])
    .filter(({ endedAt }) => (endedAt === null ? !isSilent : endedAt >= pairedAt))
    .map((fault) => ({ ...fault, at: toIso(fault.at), endedAt: toIso(fault.endedAt) }));

export function presentAdmin(player, { lockedUntil, exhibition, latest, now }) {
  // During an update's trial the display already says hello as the version that may yet be dropped.
  const installedVersion = player.report?.version ?? player.osVersion;
  // What a silent box last said was under way may have ended long ago.
  const isSilent = now - player.reportedAt > SILENT_AFTER_MS;
  return {
    playerId: player.playerId,
    pinSet: player.pinHash !== null,
    pinSalt: player.pinSalt,
    lockedUntil: toIso(lockedUntil),
    autoRecovery: player.autoRecovery,
    offlineExhibition: player.offlineExhibition,
    offlinePlaylistId: player.offlinePlaylistId,
    exhibition,
    installedVersion,
    hasKey: player.report?.hasKey ?? true,
    available: latest && isNewer(latest.version, installedVersion) ? latest : null,
    update: presentUpdate(player, isSilent),
    faults: presentFaults(player, isSilent),
  };
}
