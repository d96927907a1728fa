import { cp } from "node:fs/promises";
import { join } from "node:path";
import { DAY } from "../../../core/clock.js";
import { findOrCreateArtist } from "../../../server/catalogue/artists.js";
import { insertArtwork } from "../../../server/catalogue/queries.js";
import { SAMPLE_MEDIA_DIR, SAMPLE_WORKS } from "../sampleWorks.js";

// Before the year of sample plays begins.
const LIVE_FOR_MS = 500 * DAY;

export async function seed({ db, media, clock }) {
  // The catalogue shows the newest first.
  for (const { artist, lang, tier, ...work } of SAMPLE_WORKS.toReversed()) {
    const { mediaKey } = work.manifest;
    await cp(join(SAMPLE_MEDIA_DIR, mediaKey), join(media.dir, mediaKey), { recursive: true });
    const { id: artistId } = await findOrCreateArtist(db, artist);
    await insertArtwork(
      db,
      { ...work, artistId, sourceLang: lang, accessTier: tier, reviewStatus: "live" },
      clock.now() - LIVE_FOR_MS,
    );
  }
}
