import { MAX_PLAYLISTS, MAX_PLAYLIST_ITEMS } from "../../core/playlists.js";
import { isVisibleTo } from "../catalogue/present.js";
import { findWorkStandings } from "../catalogue/queries.js";
import { announceChange } from "../changes.js";
import { ApiError, found } from "../errors/index.js";
import { keepingPlace } from "../players/keepingPlace.js";
import { listSchedulesUsing } from "../schedules/queries.js";
import {
  deletePlaylist,
  insertPlaylist,
  lockAndCountPlaylists,
  lockPlaylist,
  storePlaylist,
} from "./queries.js";

async function requireVisible(db, account, artworkIds) {
  const works = await findWorkStandings(db, artworkIds);
  const visible = new Set(works.filter((work) => isVisibleTo(account, work)).map(({ id }) => id));
  const unknown = artworkIds.find((id) => !visible.has(id));
  if (unknown) {
    const message = `The catalogue has no work with the id ${unknown}.`;
    throw new ApiError("invalid_input", { field: "artworkIds", message });
  }
}

export function createPlaylist({ db, clock }, account, input) {
  return db.transaction(async (tx) => {
    const count = await lockAndCountPlaylists(tx, account.id);
    if (count >= MAX_PLAYLISTS) throw new ApiError("playlist_limit");
    await requireVisible(tx, account, input.artworkIds ?? []);
    return insertPlaylist(tx, { ...input, ownerId: account.id }, clock.now());
  });
}

/** `changesTo(playlist)` sees the playlist as it is now: edits from two phones take turns. */
export function editPlaylist({ db, clock }, account, playlistId, changesTo) {
  return db.transaction(async (tx) => {
    const before = found(await lockPlaylist(tx, account.id, playlistId));
    const after = { ...before, ...changesTo(before) };
    if (after.artworkIds.length > MAX_PLAYLIST_ITEMS) throw new ApiError("playlist_full");

    // A work that was withdrawn may stay and be moved. It just can't be added.
    const held = new Set(before.artworkIds);
    const added = after.artworkIds.filter((id) => !held.has(id));
    await requireVisible(tx, account, added);

    await announceChange(tx, { playlistId });
    const now = clock.now();
    return keepingPlace(tx, { playlistId }, now, () => storePlaylist(tx, after, now));
  });
}

export function removePlaylist({ db }, account, playlistId) {
  return db.transaction(async (tx) => {
    found(await lockPlaylist(tx, account.id, playlistId));
    const schedules = await listSchedulesUsing(tx, playlistId);
    if (schedules.length > 0) throw new ApiError("playlist_in_use", { schedules });
    await deletePlaylist(tx, playlistId);
    await announceChange(tx, { userId: account.id });
  });
}
