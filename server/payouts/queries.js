import { seal, unseal } from "./seal.js";

/** `{ profile, updatedAt }`, or null if none was saved. `profile` is null if the key has changed. */
export async function findPayoutProfile({ db, settings: { payoutKey } }, artistId) {
  const row = await db.row("SELECT sealed, updated_at FROM payout_profiles WHERE artist_id = $1", [
    artistId,
  ]);
  return row && { profile: unseal(row.sealed, { payoutKey, artistId }), updatedAt: row.updatedAt };
}

export const storePayoutProfile = ({ db, clock, settings: { payoutKey } }, account, profile) =>
  db.run(
    `INSERT INTO payout_profiles (artist_id, saved_by, sealed, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (artist_id) DO UPDATE SET saved_by = $2, sealed = $3, updated_at = $4`,
    [
      account.artistId,
      account.id,
      seal(profile, { payoutKey, artistId: account.artistId }),
      new Date(clock.now()),
    ],
  );
