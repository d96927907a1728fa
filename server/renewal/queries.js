/** Just what decides access, since a phone may ask about thousands of works at each start. */
export const findWorkAccess = (db, ids) =>
  db.rows("SELECT id, review_status, access_tier FROM artworks WHERE id = ANY($1)", [ids]);
