import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { ACCESS_FLAGS } from "../../core/access.js";
import { DAY, SECOND } from "../../core/clock.js";
import { CAPABILITIES } from "../../core/players.js";
import { hashPassword } from "../../server/accounts/passwords.js";
import { insertAccount, storePasswordHash } from "../../server/accounts/queries.js";
import { startSession } from "../../server/accounts/sessions.js";
import { findOrCreateArtist } from "../../server/catalogue/artists.js";
import { DEFAULT_TIER, insertArtwork } from "../../server/catalogue/queries.js";
import { describeFile } from "../../server/importing/describeFile.js";
import { insertPlaylist } from "../../server/playlists/queries.js";
import { createClient, created } from "./client.js";

// One pixel, so that a page which shows a made-up work logs no failed picture.
const PICTURE = Buffer.from("R0lGODlhAQABAIAAAFVVVQAAACwAAAAAAQABAAACAkQBADs=", "base64");

/** Makes records through the server's own queries. Every field has a default. */
export function createFactories({ db, media, clock, settings }) {
  let count = 0;

  async function storeFile(mediaKey, name, content) {
    await mkdir(media.pathOf(mediaKey, ""), { recursive: true });
    await writeFile(media.pathOf(mediaKey, name), content);
    return describeFile(media.pathOf(mediaKey, ""), name);
  }

  async function storeMedia(options) {
    const { type, file, previewFile = file, mediaKey = randomUUID() } = options;
    const { durationMs = 20 * SECOND, width = 1280, height = 720, hasAudio = false } = options;
    await storeFile(mediaKey, "thumb.jpg", PICTURE);
    await storeFile(mediaKey, "poster.jpg", PICTURE);
    if (type === "realtime") return { mediaKey };

    const contentOf = (path, bytes) => (path ? readFile(path) : randomBytes(bytes));
    const wall = await storeFile(mediaKey, "wall.mp4", await contentOf(file, 4096));
    const preview = await storeFile(mediaKey, "preview.mp4", await contentOf(previewFile, 512));
    return { mediaKey, durationMs, width, height, hasAudio, files: { wall, phone: wall, preview } };
  }

  return {
    /** A signed-in account with its `token` and an `api` client. */
    async account({ access = ["view", "screens"], artist, password, ...fields } = {}) {
      const number = (count += 1);
      const now = clock.now();
      const linked =
        access.includes("artist") && (await findOrCreateArtist(db, artist ?? `Artist ${number}`));
      const { viewingAccessUntil = now + 365 * DAY } = fields;
      const account = await insertAccount(
        db,
        {
          email: `person${number}@example.com`,
          displayName: `Person ${number}`,
          access: Object.fromEntries(ACCESS_FLAGS.map((flag) => [flag, access.includes(flag)])),
          tiers: [DEFAULT_TIER],
          artistId: linked ? linked.id : null,
          ...fields,
          viewingAccessUntil: viewingAccessUntil === null ? null : new Date(viewingAccessUntil),
        },
        now,
      );
      if (password) await storePasswordHash(db, account.id, await hashPassword(password));
      const token = await startSession(db, account.id, now);
      return { ...account, password, token, api: createClient(settings.publicUrl, token) };
    },

    /** A live work. Its files hold random bytes, unless `file` names a video to copy. */
    async artwork({ artist = "Studio Test", ...fields } = {}) {
      const title = `Work ${(count += 1)}`;
      const { id: artistId } = await findOrCreateArtist(db, fields.artistId ?? artist);
      const manifest = fields.manifest ?? (await storeMedia(fields));
      const work = { title, artistId, reviewStatus: "live", ...fields, manifest };
      return insertArtwork(db, work, clock.now());
    },

    playlist(owner, { works = [], ...fields } = {}) {
      const name = `Playlist ${(count += 1)}`;
      const artworkIds = works.map((work) => work.id);
      return insertPlaylist(db, { ownerId: owner.id, name, artworkIds, ...fields }, clock.now());
    },

    /** A paired Player that has never connected, with its device's `token` and an `api` client. */
    async screen(owner, fields) {
      const description = { model: "Test", osType: "vendorOS", osVersion: "1.0.0" };
      const device = { ...description, capabilities: CAPABILITIES, ...fields };
      const { token, code } = await created(
        createClient(settings.publicUrl).post("/devices", device),
      );
      const player = await created(owner.api.post("/pairing", { code }));
      return { ...player, token, api: createClient(settings.publicUrl, token) };
    },

    schedule(owner, { screen, playlist, ...fields }) {
      const target = { targetType: "player", targetId: screen.id, playlistId: playlist.id };
      const when = { weekdays: [1], start: "09:00", end: "12:00", tz: "UTC" };
      return created(owner.api.post("/schedules", { ...target, ...when, ...fields }));
    },
  };
}
