/**
 * SQL for the ids of the matching rows, locked in order. Statements that change many screens
 * take their locks through this, so that no two of them can deadlock.
 */
export const lockedIds = (table, condition) =>
  `ARRAY(SELECT id FROM ${table} WHERE ${condition} ORDER BY id FOR NO KEY UPDATE)`;

/** One array per key, as `unnest` takes them. */
export const columnsOf = (rows, ...keys) => keys.map((key) => rows.map((row) => row[key] ?? null));
