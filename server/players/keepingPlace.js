import { carriedOver } from "../../core/programmeAnchors.js";
import { replacePlaybacks } from "./stateQueries.js";
import { loadScreens, perSetup, playbackJson } from "./states.js";

// Anchors depend on durations alone.
const NO_PICTURES = { pictureUrl: () => null };

/** Reads screens as they are at one instant, for working out their anchors. */
export const loadScreensAt = (db, scope, now) =>
  loadScreens({ db, media: NO_PICTURES, clock: { now: () => now } }, scope);

/** Stores the playback of `stateOf(screen)` for each screen where it differs. */
export async function storePlaybacks(tx, screens, stateOf) {
  const changes = screens
    .map((screen) => ({
      playerId: screen.playerId,
      before: playbackJson(screen.setup.state),
      after: playbackJson(stateOf(screen)),
    }))
    .filter(({ before, after }) => before !== after);
  if (changes.length > 0) await replacePlaybacks(tx, changes);
}

/** Runs an edit of what the screens in a scope show, such that the work on each wall plays on. */
export async function keepingPlace(tx, scope, now, edit) {
  const before = await loadScreensAt(tx, scope, now);
  const result = await edit();
  if (before.length === 0) return result;

  const earlier = new Map(before.map(({ playerId, setup }) => [playerId, setup]));
  const after = await loadScreensAt(tx, { playerIds: [...earlier.keys()] }, now);
  const carryFrom = perSetup((from) => perSetup((to) => carriedOver(from.state, to.state, now)));
  await storePlaybacks(tx, after, ({ playerId, setup }) => carryFrom(earlier.get(playerId))(setup));
  return result;
}
