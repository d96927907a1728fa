import { foldText } from "../../core/searchText.js";
import { WORKS, WORK_COLUMNS } from "./queries.js";

// As in word_endings(), which the search index is built on.
const INDEXED_CHARACTERS = 6;
// A common word fills a page from the newest works at once, where the index would fetch every
// match in the catalogue. So search tries this many first, and the index only for rarer words.
const NEWEST_WORKS = 1500;

/** The WHERE clause for the filters given. Each mix is a statement with a plan of its own. */
function liveWorksWhere({ type, artistId, before = Number.MAX_SAFE_INTEGER }, bind) {
  return [
    `review_status = 'live' AND ordinal < ${bind(before)}`,
    type && `type = ${bind(type)}`,
    artistId && `artist_id = ${bind(artistId)}`,
  ]
    .filter(Boolean)
    .join(" AND ");
}

/** `source(where, bind)` is SQL for rows of artworks; the newest `limit` of them are returned. */
function selectPage(db, filters, source) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const artworks = source(liveWorksWhere(filters, bind), bind);
  return db.rows(
    `WITH artworks AS (${artworks} ORDER BY ordinal DESC LIMIT ${bind(filters.limit)})
     SELECT ${WORK_COLUMNS} FROM ${WORKS} ORDER BY a.ordinal DESC`,
    values,
  );
}

function indexTerm(word) {
  const start = [...word].slice(0, INDEXED_CHARACTERS);
  // An exact term lets the index skip through a common word's entries; a prefix reads them all.
  return `'${start.join("")}'${start.length < INDEXED_CHARACTERS ? ":*" : ""}`;
}

function indexQuery(words) {
  const [longest, ...others] = [...words].sort((a, b) => b.length - a.length);
  // One or two letters match most of the index, and narrow nothing down.
  const telling = [longest, ...others.filter((word) => word.length > 2).slice(0, 2)];
  return telling.map(indexTerm).join("&");
}

async function searchWorks(db, filters, words) {
  // Folding leaves no %, _, quote or backslash in a word.
  const patterns = words.map((word) => `%${word}%`);

  const newest = await selectPage(
    db,
    filters,
    (where, bind) =>
      `SELECT * FROM (
         SELECT * FROM artworks WHERE ${where} ORDER BY ordinal DESC LIMIT ${NEWEST_WORKS}
       ) newest WHERE search_text LIKE ALL (${bind(patterns)})`,
  );
  if (newest.length === filters.limit) return newest;

  // EXISTS spares the index when the newest were all there is. OFFSET 0 keeps the planner from
  // walking the whole catalogue in order instead.
  const all = await selectPage(
    db,
    filters,
    (where, bind) =>
      `SELECT * FROM (
         SELECT * FROM artworks
         WHERE word_endings(search_text) @@ ${bind(indexQuery(words))}::tsquery AND EXISTS (
           SELECT FROM artworks WHERE ${where} ORDER BY ordinal DESC OFFSET ${NEWEST_WORKS})
         OFFSET 0
       ) matches WHERE ${where} AND search_text LIKE ALL (${bind(patterns)})`,
  );
  return all.length > 0 ? all : newest;
}

/** Live works, newest first. With `q`, those whose title or artist holds each of its words. */
export async function browseWorks(db, { q, ...filters }) {
  if (!q) return selectPage(db, filters, (where) => `SELECT * FROM artworks WHERE ${where}`);
  const words = foldText(q).split(" ").filter(Boolean);
  return words.length > 0 ? searchWorks(db, filters, words) : [];
}
