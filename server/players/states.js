import { isLicensed, playsOnScreens } from "../../core/access.js";
import { cityById } from "../cities/cities.js";
import { findStateParts } from "./stateQueries.js";

const byId = (records) => new Map(records.map((record) => [record.id, record]));

export function withPictures(artwork, media) {
  artwork.thumbUrl = media.pictureUrl(artwork.mediaKey, "thumb.jpg");
  artwork.posterUrl = media.pictureUrl(artwork.mediaKey, "poster.jpg");
  return artwork;
}

function libraryOf({ lists, works }, media, now) {
  const playlists = byId(lists);
  const stored = byId(works);

  function playable(owner, id) {
    if (!stored.has(id)) return null;
    const { reviewStatus, accessTier, ...artwork } = stored.get(id);
    const licensed = isLicensed(owner, { reviewStatus, accessTier });
    return playsOnScreens(owner, { licensed }, now) ? withPictures(artwork, media) : null;
  }

  /** The state with exactly the playlists and playable works that it, or `extra`, refers to. */
  return function furnish(owner, state, extra) {
    const furnished = { ...state, artworks: {}, playlists: {} };

    function addWork(id) {
      const artwork = furnished.artworks[id] ?? playable(owner, id);
      if (artwork) furnished.artworks[id] = artwork;
      return artwork;
    }

    const sent = [state.content, extra].filter(Boolean);
    const playlistIds = new Set([
      ...[...sent, ...state.schedules].map(({ playlistId }) => playlistId),
      state.admin?.offlinePlaylistId,
      ...state.storePlaylistIds,
    ]);
    for (const { artworkId } of sent) addWork(artworkId);
    for (const id of playlistIds) {
      const list = playlists.get(id);
      if (list) furnished.playlists[id] = { ...list, artworkIds: list.artworkIds.filter(addWork) };
    }
    furnished.storePlaylistIds = state.storePlaylistIds.filter((id) => playlists.has(id));
    return furnished;
  };
}

function entriesByTarget(entries) {
  const targets = new Map();
  for (const { targetId, ...entry } of entries) {
    if (!targets.has(targetId)) targets.set(targetId, []);
    targets.get(targetId).push(entry);
  }
  return targets;
}

const adminOf = ({ autoRecovery, offlineExhibition, offlinePlaylistId }) => ({
  autoRecovery: autoRecovery ?? true,
  offlineExhibition: offlineExhibition ?? false,
  offlinePlaylistId,
});

/**
 * The screens in a scope as `{ playerId, deviceId, name, setup }`. Screens that are set up alike
 * share one `setup`: `{ ownerId, state, furnish }`, whose state lacks only their id and name.
 * `content` adds a work or playlist that a command is about to send.
 */
export async function loadScreens({ db, media, clock }, scope, content) {
  const parts = await findStateParts(db, scope, content);
  const now = clock.now();
  const owners = byId(parts.owners);
  const entries = entriesByTarget(parts.entries);
  const furnish = libraryOf(parts, media, now);

  return parts.setups.flatMap((row) => {
    const owner = owners.get(row.ownerId);
    const viewingAccessUntil = owner.viewingAccessUntil && Date.parse(owner.viewingAccessUntil);
    const bare = {
      pairing: null,
      fit: row.fit,
      rotation: row.rotation,
      sound: row.sound,
      label: row.label,
      locale: owner.locale,
      place: row.cityId && cityById(row.cityId),
      access: { accessCheckedAt: now, viewingAccessUntil },
      schedules: [row.scheduledPlayerId, row.scheduledGroupId].flatMap(
        (id) => entries.get(id) ?? [],
      ),
      ...row.playback,
      storePlaylistIds: row.storePlaylistIds,
      admin: row.osType === "vendorOS" ? adminOf(row) : null,
    };
    const setup = {
      ownerId: owner.id,
      state: furnish(owner, bare, content),
      furnish: (state) => furnish(owner, state),
    };
    return row.screens.map(([playerId, deviceId, name]) => ({ playerId, deviceId, name, setup }));
  });
}

/** Works something out once for all the screens that share a setup. */
export function perSetup(compute) {
  const results = new Map();
  return (setup) => {
    if (!results.has(setup)) results.set(setup, compute(setup));
    return results.get(setup);
  };
}

export const distinctStates = (screens) => [...new Set(screens.map(({ setup }) => setup.state))];

export const playbackJson = ({ content, hold, scheduleAnchors }) =>
  JSON.stringify({ content, hold, scheduleAnchors });

const written = new WeakMap();

/** A screen's whole state as JSON. The part that screens share is written only once. */
export function stateJson({ playerId, name }, state) {
  if (!written.has(state)) written.set(state, JSON.stringify(state).slice(1));
  return `{"playerId":"${playerId}","name":${JSON.stringify(name)},${written.get(state)}`;
}
