import { randomBytes, randomUUID } from "node:crypto";

/** A screen that was paired at some earlier time, with the counter under which it reports. */
export async function addPastScreen(db, accountId, pairedAt) {
  const { id } = await db.row(
    `WITH device AS (
       INSERT INTO devices (token_hash, model, os_type, os_version, capabilities, last_seen)
       VALUES ($1, 'Sample', 'generic', '1', '{}', $3) RETURNING id)
     INSERT INTO players (device_id, owner_id, name, created_at)
     SELECT id, $2, 'Sample', $3 FROM device RETURNING id`,
    [randomBytes(32), accountId, new Date(pairedAt)],
  );
  return { accountId, playerId: id, counterId: randomUUID() };
}

export const retireScreens = (db, screens) =>
  db.run(
    `WITH retired AS (DELETE FROM players WHERE id = ANY($1) RETURNING device_id)
     DELETE FROM devices USING retired WHERE id = device_id`,
    [screens.map((screen) => screen.playerId)],
  );
