import { readFile } from "node:fs/promises";
import { DAY } from "../../../core/clock.js";
import { pieceById } from "../../../core/pieces/catalogue.js";
import { findOrCreateArtist } from "../../../server/catalogue/artists.js";
import { insertArtwork, listAllWorks } from "../../../server/catalogue/queries.js";
import { preparePiece } from "../../../server/pieces/preparePiece.js";

// Before the year of sample plays begins.
const LIVE_FOR_MS = 500 * DAY;
const FILMS_PER_PIECE = 2;

/** Discover shows the newest first, so this deals the pieces in among the films. */
async function interleave(db, pieces, films) {
  const dealt = pieces.flatMap((piece) => [piece, ...films.splice(0, FILMS_PER_PIECE)]);
  for (const { id } of [...dealt, ...films].toReversed()) {
    await db.run("UPDATE artworks SET ordinal = DEFAULT WHERE id = $1", [id]);
  }
}

export async function seed({ db, media, clock }) {
  const samples = JSON.parse(await readFile(new URL("../../pieces/works.json", import.meta.url)));
  const films = await listAllWorks(db);

  async function publish({ piece, artist, lang, tier, ...text }) {
    const content = await preparePiece(pieceById(piece), media);
    const { id: artistId } = await findOrCreateArtist(db, artist);
    const standing = { artistId, sourceLang: lang, accessTier: tier, reviewStatus: "live" };
    return insertArtwork(db, { ...text, ...content, ...standing }, clock.now() - LIVE_FOR_MS);
  }

  await interleave(db, await Promise.all(samples.map(publish)), films);
}
