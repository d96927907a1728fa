// SQL for statements that serve one screen as often as five hundred.

/**
 * An array parameter whose length the planner cannot see. Otherwise PostgreSQL plans a prepared
 * statement anew for every short array, which takes longer than running it.
 */
export const arrayAt = (position, type) => `(SELECT $${position}::${type}[])::${type}[]`;

/** The first parameters, one array for each of these types, as rows. */
export const rowsOf = (...types) =>
  `unnest(${types.map((type, index) => arrayAt(index + 1, type)).join(", ")})`;

/** The values for `rowsOf`: one array per key. */
export const columnsOf = (rows, ...keys) => keys.map((key) => rows.map((row) => row[key] ?? null));

/**
 * The ids of the matching rows, locked in order. Statements that change many screens take their
 * locks through this, so that no two of them can deadlock.
 */
export const lockedIds = (table, condition) =>
  `ARRAY(SELECT id FROM ${table} WHERE ${condition} ORDER BY id FOR NO KEY UPDATE)`;
