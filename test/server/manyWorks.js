import { findOrCreateArtist } from "../../server/catalogue/artists.js";
import { searchTextOf } from "../../server/catalogue/queries.js";
import { decodeLine, scanGazetteer } from "../../server/cities/gazetteer.js";

const WORKS_PER_ARTIST = 50;
const ROWS_PER_INSERT = 5000;

// Place names make a large vocabulary with real letter frequencies, in Latin script and in Korean.
function vocabulary(size) {
  const words = new Set();
  for (const { line } of scanGazetteer()) {
    const [name, ...others] = decodeLine(line).names;
    words.add(others.find((other) => /^\p{sc=Hangul}+$/u.test(other)) ?? name.split(" ")[0]);
    if (words.size === size) break;
  }
  return [...words];
}

/** Adds `count` live works, always the same, whose words are common or rare as in real titles. */
export async function insertManyWorks({ db, make }, count) {
  let seed = 1;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const words = vocabulary(count);
  const word = () => words[Math.floor(words.length ** random()) - 1];

  const artists = [];
  for (let i = 0; i < count / WORKS_PER_ARTIST; i += 1) {
    artists.push(await findOrCreateArtist(db, `Studio ${words.at(-1 - i)}`));
  }
  const works = Array.from({ length: count - 1 }, (_, i) => ({
    title: Array.from({ length: 1 + (i % 3) }, word).join(" "),
    artist: artists[i % artists.length],
  }));

  const model = await make.artwork({ description: "A sentence or two about the work. ".repeat(5) });
  for (let start = 0; start < works.length; start += ROWS_PER_INSERT) {
    const batch = works.slice(start, start + ROWS_PER_INSERT);
    await db.run(
      `INSERT INTO artworks (title, artist_id, search_text, description, type, media_key,
         review_status, duration_ms, width, height, files, created_at, first_live_at)
       SELECT w.*, description, type, media_key, review_status, duration_ms, width, height, files,
         created_at, first_live_at
       FROM unnest($2::text[], $3::uuid[], $4::text[]) w, artworks WHERE id = $1`,
      [
        model.id,
        batch.map(({ title }) => title),
        batch.map(({ artist }) => artist.id),
        batch.map(({ title, artist }) => searchTextOf(title, artist.name)),
      ],
    );
  }
  return works;
}
