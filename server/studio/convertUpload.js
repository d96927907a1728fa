import { rm } from "node:fs/promises";
import { SECOND } from "../../core/clock.js";
import { insertArtwork, updateArtwork } from "../catalogue/queries.js";
import { convertVideo } from "../importing/convertVideo.js";
import { ImportError } from "../importing/ImportError.js";
import { storeReview } from "../review/queries.js";
import {
  lockArtist,
  releaseClaim,
  renewClaim,
  replaceVideo,
  takeClaimed,
  uploadExists,
  workMadeFrom,
} from "./uploadQueries.js";

/** Converts while the claim holds. Withdrawing the upload ends the claim, and so the conversion. */
async function convertClaimed({ db, clock, media, inBackground, files }, claim, stopping) {
  const lost = new AbortController();
  let progress = 0;
  const stopRenewing = clock.every(2 * SECOND, () =>
    inBackground(async () => (await renewClaim(db, claim, progress, clock.now())) || lost.abort()),
  );
  return convertVideo({
    file: files.pathOf(claim.uploadId),
    mediaDir: media.dir,
    mediaKey: claim.uploadId,
    onProgress: (share) => (progress = share),
    signal: AbortSignal.any([stopping, lost.signal]),
  }).finally(stopRenewing);
}

/** Puts the converted video up for review, and answers the media key that is now unused, if any. */
async function submitConverted(tx, claim, manifest, now) {
  const { artistId, uploadId } = claim;
  await lockArtist(tx, artistId);
  const upload = await takeClaimed(tx, claim);
  if (!upload) {
    const wanted =
      (await uploadExists(tx, uploadId)) || (await workMadeFrom(tx, artistId, uploadId));
    return wanted ? null : uploadId;
  }

  const { artworkId, title, description, sourceLang } = upload;
  if (!artworkId) {
    await insertArtwork(tx, { artistId, title, description, sourceLang, manifest }, now);
    return null;
  }
  const replaced = await updateArtwork(tx, artworkId, { title, description, sourceLang });
  await replaceVideo(tx, artworkId, manifest);
  await storeReview(tx, artworkId, { status: "pending" }, now);
  return replaced.mediaKey;
}

/** Ends with a work pending review, or with why the file cannot be used. Else it throws. */
export async function convertUpload(studio, claim, stopping) {
  const { db, clock, media, files } = studio;
  try {
    const manifest = await convertClaimed(studio, claim, stopping);
    const unused = await db.transaction((tx) => submitConverted(tx, claim, manifest, clock.now()));
    if (unused) await rm(media.pathOf(unused, ""), { recursive: true, force: true });
    if (!(await uploadExists(db, claim.uploadId))) await files.remove(claim.uploadId);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    if (await releaseClaim(db, claim, error.code)) await files.remove(claim.uploadId);
  }
}
