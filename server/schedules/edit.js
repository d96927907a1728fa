import { MAX_ENTRIES_PER_TARGET } from "../../core/scheduleInput.js";
import { findOverlap } from "../../core/scheduleOverlap.js";
import { ApiError, found } from "../errors/index.js";
import { announceScreens } from "../events/bus.js";
import { ownsGroup } from "../groups/queries.js";
import { keepingPlace } from "../players/keepingPlace.js";
import { findPlayer } from "../players/queries.js";
import { findScreensIn } from "../players/stateQueries.js";
import {
  deleteSchedule,
  findSchedule,
  holdPlaylist,
  listSchedules,
  presentSchedule,
  storeSchedule,
} from "./queries.js";

async function checkTarget(tx, ownerId, { targetType, targetId }) {
  if (targetType === "group") return found(await ownsGroup(tx, ownerId, targetId));
  const player = found(await findPlayer(tx, ownerId, targetId));
  if (!player.capabilities.includes("schedules")) throw new ApiError("capability_missing");
}

async function checkRoom(tx, ownerId, entry, now) {
  const others = await listSchedules(tx, ownerId, { targetId: entry.targetId });
  if (!entry.id && others.length >= MAX_ENTRIES_PER_TARGET) throw new ApiError("schedule_limit");

  const other = findOverlap(entry, others, now);
  if (!other) return;
  const message = `This overlaps "${other.playlistName}", ${other.start}–${other.end} ${other.tz}.`;
  throw new ApiError("schedule_overlap", { message, other: presentSchedule(other) });
}

async function reprogramme(tx, ownerId, { targetType, targetId }, now, edit) {
  const scope = targetType === "group" ? { groupId: targetId } : { playerId: targetId };
  const result = await keepingPlace(tx, scope, now, edit);
  const deviceIds = (await findScreensIn(tx, scope)).map((screen) => screen.deviceId);
  await announceScreens(tx, { ownerId, deviceIds });
  return result;
}

/** Stores entries of one target and playlist. The owner's lock keeps racing requests apart. */
export async function saveEntries(tx, ownerId, entries, now) {
  const [first] = entries;
  await checkTarget(tx, ownerId, first);
  found(await holdPlaylist(tx, ownerId, first.playlistId));

  return reprogramme(tx, ownerId, first, now, async () => {
    const saved = [];
    for (const entry of entries) {
      await checkRoom(tx, ownerId, entry, now);
      const { id } = await storeSchedule(tx, ownerId, entry);
      saved.push(await findSchedule(tx, ownerId, id));
    }
    return saved;
  });
}

export const removeEntry = (tx, ownerId, entry, now) =>
  reprogramme(tx, ownerId, entry, now, () => deleteSchedule(tx, entry.id));
