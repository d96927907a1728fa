import { REPORT_EVERY_MS, isUpdating } from "../../core/boxReport.js";
import { isNewer } from "../../core/release.js";

const SILENT_AFTER_MS = 3 * REPORT_EVERY_MS;

const toIso = (instant) => (instant === null ? null : new Date(instant).toISOString());

// A box remembers what happened under its last owner; the present one is not shown that.
function presentUpdate({ report, reportedAt, pairedAt }, now) {
  const update = report?.update;
  if (!update || update.at < pairedAt) return null;
  const isLost = isUpdating(update) && now - reportedAt > SILENT_AFTER_MS;
  return { ...update, ...(isLost && { phase: "failed", reason: "silent" }), at: toIso(update.at) };
}

const presentFaults = ({ report, pairedAt }) =>
  (report?.faults ?? [])
    .filter(({ endedAt }) => endedAt === null || endedAt >= pairedAt)
    .map((fault) => ({ ...fault, at: toIso(fault.at), endedAt: toIso(fault.endedAt) }));

export function presentAdmin(player, { lockedUntil, exhibition, latest, now }) {
  // During an update's trial the display already says hello as the version that may yet be dropped.
  const installedVersion = player.report?.version ?? player.osVersion;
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
    update: presentUpdate(player, now),
    faults: presentFaults(player),
  };
}
