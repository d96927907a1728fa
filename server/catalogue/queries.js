import { foldText } from "../../core/searchText.js";
import { announceChange } from "../changes.js";
import { found } from "../errors/index.js";
import { tidyName } from "../text.js";
import { findArtist } from "./artists.js";
import { tierName } from "./tiers.js";

export const DEFAULT_TIER = "standard";

/** A stored work, selected from `WORKS`. `presentArtwork` turns it into the API's Artwork. */
export const WORK_COLUMNS = `
  a.id, a.ordinal, a.artist_id, r.name AS artist_name, a.title, a.description, a.source_lang,
  a.type, a.media_key, a.inputs, a.access_tier, a.review_status, a.review_reason, a.duration_ms,
  a.width, a.height, a.has_audio, a.placeholder, a.files`;
export const WORKS = "artworks a JOIN artists r ON r.id = a.artist_id";

// Spaces are optional in these scripts: 비단물결 should find 비단 물결.
const EAST_ASIAN = String.raw`[\p{scx=Hangul}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]`;
const OPTIONAL_SPACE = new RegExp(`(?<=${EAST_ASIAN}) (?=${EAST_ASIAN})`, "gu");

export const searchTextOf = (...names) =>
  names.map((name) => foldText(name).replace(OPTIONAL_SPACE, "")).join(" ");

/** A work at any review status, or null. */
export const findWork = (db, id) =>
  db.row(`SELECT ${WORK_COLUMNS} FROM ${WORKS} WHERE a.id = $1`, [id]);

export const findWorks = (db, ids) =>
  db.rows(`SELECT ${WORK_COLUMNS} FROM ${WORKS} WHERE a.id = ANY($1)`, [ids]);

/** Only what the access rules read of each work. */
export const findWorkStandings = (db, ids) =>
  db.rows("SELECT id, artist_id, review_status, access_tier FROM artworks WHERE id = ANY($1)", [
    ids,
  ]);

export const listAllWorks = (db) =>
  db.rows(`SELECT ${WORK_COLUMNS} FROM ${WORKS} ORDER BY a.ordinal DESC`);

/** `manifest` is what an import made; for a real-time piece, `{ mediaKey }` with the piece's id. */
export async function insertArtwork(db, work, now) {
  const { manifest, type = "video", inputs = [], description = "", sourceLang = "en" } = work;
  const { accessTier = DEFAULT_TIER, reviewStatus = "pending" } = work;
  const artist = found(await findArtist(db, work.artistId));
  const title = tidyName(work.title);

  const { id } = await db.row(
    `INSERT INTO artworks (artist_id, title, description, source_lang, type, inputs, access_tier,
       review_status, media_key, duration_ms, width, height, has_audio, placeholder, files,
       search_text, created_at, first_live_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     RETURNING id`,
    [
      artist.id,
      title,
      description,
      sourceLang,
      type,
      inputs,
      tierName(accessTier),
      reviewStatus,
      manifest.mediaKey,
      manifest.durationMs,
      manifest.width,
      manifest.height,
      manifest.hasAudio ?? false,
      manifest.placeholder,
      manifest.files,
      searchTextOf(title, artist.name),
      new Date(now),
      reviewStatus === "live" ? new Date(now) : null,
    ],
  );
  return findWork(db, id);
}

/** Changes the text or tier that is given, keeping search and the walls in step. */
export function updateArtwork(db, id, changes) {
  return db.transaction(async (tx) => {
    const { artistName } = found(await findWork(tx, id));
    const title = changes.title && tidyName(changes.title);
    await tx.run(
      `UPDATE artworks SET title = coalesce($2, title), search_text = coalesce($3, search_text),
         description = coalesce($4, description), source_lang = coalesce($5, source_lang),
         access_tier = coalesce($6, access_tier)
       WHERE id = $1`,
      [
        id,
        title,
        title && searchTextOf(title, artistName),
        changes.description,
        changes.sourceLang,
        changes.accessTier && tierName(changes.accessTier),
      ],
    );
    await announceChange(tx, { artworkId: id });
    return findWork(tx, id);
  });
}
