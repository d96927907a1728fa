export const CHANGES_CHANNEL = "oriel_changes";

/**
 * Tells every server process that what some screens may show has changed. `subject` holds one
 * of `userId`, `playlistId`, `artworkId`, `playerId` or `groupId`. Called inside a transaction,
 * it is delivered on commit and never otherwise.
 */
export async function announceChange(db, subject) {
  await db.run("SELECT pg_notify($1, $2)", [CHANGES_CHANNEL, JSON.stringify(subject)]);
}
