import { listAllWorks } from "../../../server/catalogue/queries.js";
import { insertPlaylist } from "../../../server/playlists/queries.js";

// Works by their media keys. The app lists the last playlist first.
const VENUE_PLAYLISTS = [
  { name: "Weekends", works: ["pool", "mobile", "koi", "quarter-turns", "patio", "starlings"] },
  {
    name: "After dark",
    works: ["silk", "lanterns", "aurora", "jellyfish", "ember", "high-windows"],
    stayMinutes: 5,
  },
  { name: "Paper and ink", works: ["rings", "floating-ink", "herbarium", "moon-jar", "herbier"] },
  { name: "Mornings", works: ["terraces", "arcade", "dunes", "tide", "patchwork", "long-evening"] },
];

export async function seed({ db, clock, accounts }) {
  const idByKey = new Map((await listAllWorks(db)).map(({ mediaKey, id }) => [mediaKey, id]));
  for (const owner of [accounts.all, accounts.screens]) {
    for (const { works, ...playlist } of VENUE_PLAYLISTS) {
      const artworkIds = works.flatMap((key) => idByKey.get(key) ?? []);
      await insertPlaylist(db, { ...playlist, ownerId: owner.id, artworkIds }, clock.now());
    }
  }
}
