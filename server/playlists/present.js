import { z } from "zod";
import { hasViewingAccess, isLicensed } from "../../core/access.js";
import { artworkRecord, presentArtwork } from "../catalogue/present.js";
import { findWorks, findWorkStandings } from "../catalogue/queries.js";

const COVERS = 3;

export const playlistRecord = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    name: z.string(),
    stayMinutes: z.int().nullable().describe("How long each work stays; null is once through"),
    items: z.array(
      z.object({
        artworkId: z.uuid(),
        position: z.int(),
        artwork: artworkRecord.nullish().describe("Null if no longer available; not in lists"),
      }),
    ),
    itemCount: z.int(),
    playableCount: z.int(),
    covers: z.array(artworkRecord),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: "Playlist" });

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const distinct = (ids) => [...new Set(ids)];

/** The API's Playlists. Only `withArtworks` do items carry their works, which a list can't afford. */
export async function presentPlaylists({ db, media, clock }, account, playlists, { withArtworks }) {
  const allIds = distinct(playlists.flatMap((playlist) => playlist.artworkIds));
  const standings = byId(await findWorkStandings(db, allIds));
  const liveIdsOf = ({ artworkIds }) =>
    artworkIds.filter((id) => standings.get(id).reviewStatus === "live");
  const coverIdsOf = (playlist) => liveIdsOf(playlist).slice(0, COVERS);
  const plays = (id) =>
    isLicensed(account, standings.get(id)) && hasViewingAccess(account, clock.now());

  const shownIds = distinct(playlists.flatMap(withArtworks ? liveIdsOf : coverIdsOf));
  const works = await findWorks(db, shownIds);
  const artworks = byId(works.map((work) => presentArtwork(work, { media, account })));

  return playlists.map((playlist) => ({
    id: playlist.id,
    ownerId: playlist.ownerId,
    name: playlist.name,
    stayMinutes: playlist.stayMinutes,
    items: playlist.artworkIds.map((artworkId, position) => ({
      artworkId,
      position,
      ...(withArtworks && { artwork: artworks.get(artworkId) ?? null }),
    })),
    itemCount: playlist.artworkIds.length,
    playableCount: playlist.artworkIds.filter(plays).length,
    covers: coverIdsOf(playlist).map((id) => artworks.get(id)),
    updatedAt: playlist.updatedAt,
  }));
}
