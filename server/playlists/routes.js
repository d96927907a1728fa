import { z } from "zod";
import { playlistChanges, playlistInput, playlistItemInput } from "../../core/playlists.js";
import { found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { createPlaylist, editPlaylist, removePlaylist } from "./editing.js";
import { playlistRecord, presentPlaylists } from "./present.js";
import { findPlaylist, listPlaylists } from "./queries.js";

/** Without `position`, `artworkId` is appended unless `artworkIds` already contains it. */
function insertArtworkId(artworkIds, { artworkId, position }) {
  if (position === undefined) return [...new Set([...artworkIds, artworkId])];
  return artworkIds.filter((id) => id !== artworkId).toSpliced(position, 0, artworkId);
}

export function addPlaylists(server) {
  const { route, db } = server;

  /** A route whose handler returns a stored playlist, which is answered with its works. */
  const playlistRoute = (definition, handler) =>
    route({ access: "playlists", response: playlistRecord, ...definition }, async (call) => {
      const stored = [await handler(call)];
      return (await presentPlaylists(server, call.account, stored, { withArtworks: true }))[0];
    });

  route(
    {
      method: "GET",
      path: "/playlists",
      summary: "The account's playlists, newest first",
      access: "playlists",
      query: pageQuery(z.int()),
      response: pageOf(playlistRecord),
    },
    async ({ account, query: { cursor, limit } }) => {
      const rows = await listPlaylists(db, account.id, { before: cursor, limit: limit + 1 });
      const { items: stored, next } = toPage(rows, limit, (playlist) => playlist.ordinal);
      const items = await presentPlaylists(server, account, stored, { withArtworks: false });
      return { items, next };
    },
  );

  playlistRoute(
    {
      method: "POST",
      path: "/playlists",
      summary: "Create a playlist",
      body: playlistInput,
      status: 201,
      errors: ["playlist_limit"],
    },
    ({ account, body }) => createPlaylist(server, account, body),
  );

  playlistRoute(
    { method: "GET", path: "/playlists/:id", summary: "One playlist with its works" },
    async ({ account, params }) => found(await findPlaylist(db, account.id, params.id)),
  );

  playlistRoute(
    {
      method: "PATCH",
      path: "/playlists/:id",
      summary: "Rename a playlist, set its works and their order, or how long each stays",
      body: playlistChanges,
    },
    ({ account, params, body }) => editPlaylist(server, account, params.id, () => body),
  );

  playlistRoute(
    {
      method: "POST",
      path: "/playlists/:id/items",
      summary: "Add a work, or move it to a position",
      body: playlistItemInput,
      errors: ["playlist_full"],
    },
    ({ account, params, body }) =>
      editPlaylist(server, account, params.id, ({ artworkIds }) => ({
        artworkIds: insertArtworkId(artworkIds, body),
      })),
  );

  playlistRoute(
    { method: "DELETE", path: "/playlists/:id/items/:artworkId", summary: "Take a work out" },
    ({ account, params }) =>
      editPlaylist(server, account, params.id, ({ artworkIds }) => ({
        artworkIds: artworkIds.filter((id) => id !== params.artworkId),
      })),
  );

  route(
    {
      method: "DELETE",
      path: "/playlists/:id",
      summary: "Delete a playlist that no schedule uses",
      access: "playlists",
      errors: ["playlist_in_use"],
    },
    ({ account, params }) => removePlaylist(server, account, params.id),
  );
}
