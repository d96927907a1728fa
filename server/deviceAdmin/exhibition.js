import { isLicensed, playsOnScreens } from "../../core/access.js";
import { ApiError, found } from "../errors/index.js";
import { lockPlaylist } from "../playlists/queries.js";
import { findWorkLicences } from "./queries.js";

const MISSING_NAMED = 3;

/**
 * How much of each playlist the player holds. A locked work can never be stored, so it is
 * counted apart from those that are only missing.
 */
export async function readinessOf(db, { account, player, playlists, now }) {
  const storedIds = new Set(player.storedIds);
  const ids = new Set(playlists.flatMap(({ artworkIds }) => artworkIds));
  const playable = new Map(
    (await findWorkLicences(db, [...ids]))
      .filter((work) => playsOnScreens(account, { licensed: isLicensed(account, work) }, now))
      .map((work) => [work.id, work]),
  );

  return playlists.map(({ id, name, artworkIds }) => {
    const storable = artworkIds.filter((artworkId) => playable.has(artworkId));
    const missing = storable.filter((artworkId) => !storedIds.has(artworkId));
    const storedCount = storable.length - missing.length;
    return {
      id,
      name,
      ready: storedCount > 0 && storedCount === artworkIds.length,
      itemCount: artworkIds.length,
      storedCount,
      lockedCount: artworkIds.length - storable.length,
      missingCount: missing.length,
      missingTitles: missing.slice(0, MISSING_NAMED).map((each) => playable.get(each).title),
    };
  });
}

/**
 * The settings after `changes`. Only choosing a playlist or turning the exhibition on needs it
 * whole: one that has since gained a work stays chosen while the player catches up.
 */
export async function settingsAfter(tx, { account, player, changes, now }) {
  const { autoRecovery, offlineExhibition, offlinePlaylistId } = { ...player, ...changes };
  if (!offlinePlaylistId) {
    if (changes.offlineExhibition) {
      const field = "offlinePlaylistId";
      throw new ApiError("invalid_input", { field, message: `${field}: choose a playlist first` });
    }
    return { autoRecovery, offlineExhibition: false, offlinePlaylistId };
  }

  const turnsOn = offlineExhibition && !player.offlineExhibition;
  if (turnsOn || offlinePlaylistId !== player.offlinePlaylistId) {
    const playlists = [found(await lockPlaylist(tx, account.id, offlinePlaylistId))];
    const [playlist] = await readinessOf(tx, { account, player, playlists, now });
    if (!playlist.ready) throw new ApiError("playlist_not_stored", { playlist });
  }
  return { autoRecovery, offlineExhibition, offlinePlaylistId };
}
