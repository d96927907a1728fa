import { copyGroupAnchor, inStepWith, leadersAmong } from "../../core/programmeAnchors.js";
import { ApiError, found } from "../errors/index.js";
import { announceScreens } from "../events/bus.js";
import { keepingPlace, loadScreensAt, storePlaybacks } from "../players/keepingPlace.js";
import { findScreensIn } from "../players/stateQueries.js";
import { distinctStates, perSetup } from "../players/states.js";
import { findCandidates, storeMembers } from "./queries.js";

async function checkNewcomers(tx, ownerId, playerIds) {
  const players = await findCandidates(tx, ownerId, playerIds);
  found(players.length === playerIds.length);
  const unable = players.find((player) => !player.capabilities.includes("groups"));
  if (unable) {
    const message = `${unable.name} does not support groups.`;
    throw new ApiError("capability_missing", { playerId: unable.id, message });
  }
}

/** Newcomers follow the members that were there before them, or else each other. */
async function bringInStep(tx, groupId, newcomers, now) {
  const members = await loadScreensAt(tx, { groupId }, now);
  const joined = members.filter(({ playerId }) => newcomers.has(playerId));
  const stayed = members.filter(({ playerId }) => !newcomers.has(playerId));
  const existingStates = distinctStates(stayed);
  const findExistingLeader = leadersAmong(existingStates, now);
  const findJoinedLeader = leadersAmong(distinctStates(joined), now);
  const alignState = perSetup(({ state }) => {
    const leader = findExistingLeader(state) ?? findJoinedLeader(state);
    return inStepWith(copyGroupAnchor(state, existingStates, now), leader, now);
  });
  await storePlaybacks(tx, joined, ({ setup }) => alignState(setup));
}

/** Makes exactly these screens the group's, taking them out of any other group. */
export async function setMembers(tx, group, playerIds, now) {
  const [before, after] = [new Set(group.playerIds), new Set(playerIds)];
  const joining = playerIds.filter((id) => !before.has(id));
  const moved = { playerIds: [...joining, ...group.playerIds.filter((id) => !after.has(id))] };

  await checkNewcomers(tx, group.ownerId, joining);
  await keepingPlace(tx, moved, now, () => storeMembers(tx, group.id, playerIds));
  await bringInStep(tx, group.id, new Set(joining), now);

  const deviceIds = (await findScreensIn(tx, moved)).map((screen) => screen.deviceId);
  await announceScreens(tx, { ownerId: group.ownerId, deviceIds });
}
