import { z } from "zod";
import { ApiError } from "../errors/index.js";
import { tidyName } from "../text.js";

const MAX_NAME_LENGTH = 120;

export const isArtistId = (nameOrId) => z.guid().safeParse(nameOrId.trim()).success;

const nameKey = (name) => tidyName(name).toLowerCase();

/** `{ id, name, hasAccount }` for an id or a name in any case, or null. */
export function findArtist(db, nameOrId) {
  return db.row(
    `SELECT id, name, EXISTS (SELECT FROM users WHERE artist_id = artists.id) AS has_account
     FROM artists WHERE id = $1 OR name_key = $2`,
    [isArtistId(nameOrId) ? nameOrId.trim() : null, nameKey(nameOrId)],
  );
}

/** As `findArtist`, with `created`. An unknown name makes a new artist; an unknown id is refused. */
export async function findOrCreateArtist(db, nameOrId) {
  const name = tidyName(nameOrId);
  if (name === "" || name.length > MAX_NAME_LENGTH) {
    const message = `An artist's name has 1 to ${MAX_NAME_LENGTH} characters.`;
    throw new ApiError("invalid_input", { message });
  }

  const inserted = isArtistId(name)
    ? 0
    : await db.run("INSERT INTO artists (name, name_key) VALUES ($1, $2) ON CONFLICT DO NOTHING", [
        name,
        nameKey(name),
      ]);
  const artist = await findArtist(db, name);
  if (!artist) throw new ApiError("not_found", { message: `No artist has the id ${name}.` });
  return { ...artist, created: inserted === 1 };
}

export const listArtists = (db) =>
  db.rows(
    `SELECT id, name,
       (SELECT count(*) FROM artworks WHERE artist_id = artists.id) AS works,
       ARRAY(SELECT email FROM users WHERE artist_id = artists.id ORDER BY email) AS accounts
     FROM artists ORDER BY name_key`,
  );
