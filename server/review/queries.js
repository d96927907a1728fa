import { announceChange } from "../changes.js";

/** Holds the work until the transaction ends, so that two decisions on it take turns. */
export const lockReview = (tx, id) =>
  tx.row(
    `SELECT review_status, withdrawn_by_artist, approval_expired, first_live_at FROM artworks
     WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );

export async function storeReview(tx, id, { status, reason = null, byArtist = false }, now) {
  await tx.run(
    `UPDATE artworks SET review_status = $2, review_reason = $3, withdrawn_by_artist = $4,
       approval_expired = $2 IN ('pending', 'withdrawn')
         AND (approval_expired OR review_status IN ('approved', 'live')),
       first_live_at = coalesce(first_live_at, CASE WHEN $2 = 'live' THEN $5::timestamptz END),
       resubmitted_at = CASE WHEN $2 = 'pending' THEN $5 ELSE resubmitted_at END
     WHERE id = $1`,
    [id, status, reason, byArtist, new Date(now)],
  );
  await announceChange(tx, { artworkId: id });
}

export async function hasConvertingUpload(tx, artworkId) {
  const sql = "SELECT FROM uploads WHERE artwork_id = $1 AND failure IS NULL";
  return (await tx.run(sql, [artworkId])) > 0;
}

export const deleteFailedUpload = (tx, artworkId) =>
  tx.run("DELETE FROM uploads WHERE artwork_id = $1 AND failure IS NOT NULL", [artworkId]);

export const listFirst = (tx, id) =>
  tx.run("UPDATE artworks SET ordinal = DEFAULT WHERE id = $1", [id]);

export const rememberTier = (tx, id) =>
  tx.run(
    `UPDATE artworks SET past_tiers = past_tiers || access_tier
     WHERE id = $1 AND first_live_at IS NOT NULL`,
    [id],
  );
