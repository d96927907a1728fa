import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { foldText } from "../../core/searchText.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { insertManyWorks } from "../../test/server/manyWorks.js";
import { listAllWorks, updateArtwork } from "./queries.js";

const t = await startTestServer();
after(() => t.close());

const { api } = await t.make.account();
const artist = await t.make.account({ access: ["artist"], artist: "Atelier Norte" });
const pending = await t.make.artwork({ artistId: artist.artistId, reviewStatus: "pending" });
const tide = await t.make.artwork({ title: "Maré", artistId: artist.artistId });
await t.make.artwork({ title: "비단 물결", artist: "Studio Mul", accessTier: "Premium" });
await t.make.artwork({ title: "錦鯉の庭とガラス", artist: "霞工房" });
await t.make.artwork({ title: "Große Straße 100%", artist: "Werkraum Elf" });
await t.make.artwork({ title: "Đêm rằm", artist: "Сполохи" });
await t.make.artwork({ title: "L’heure bleue", type: "realtime", inputs: ["time"] });

const page = async (query) => (await api.get(`/artworks?${new URLSearchParams(query)}`)).body;
const titles = async (query) => (await page(query)).items.map((work) => work.title);

async function allIds(query) {
  const { items, next } = await page({ limit: 100, ...query });
  const ids = items.map((work) => work.id);
  return next ? [...ids, ...(await allIds({ ...query, cursor: next }))] : ids;
}

test("the catalogue filters by type and by artist, and an empty filter is none", async () => {
  assert.deepEqual(await titles({ type: "realtime" }), ["L’heure bleue"]);
  assert.deepEqual(await titles({ artistId: artist.artistId }), ["Maré"]);
  assert.equal((await titles({ type: "video" })).length, 5);
  assert.equal((await titles({ type: "", q: " ", cursor: "" })).length, 6);
});

test("a work is licensed when its tier is one of the account's", async () => {
  const licensed = async (client) => (await client.get("/artworks?q=mul")).body.items[0].licensed;
  assert.equal(await licensed(api), false);
  assert.equal(await licensed((await t.make.account({ tiers: ["premium"] })).api), true);
});

test("a work that is not live exists for its artist alone", async () => {
  assert.equal(outcome(await api.get(`/artworks/${pending.id}`)), "404 not_found");
  assert.equal((await artist.api.get(`/artworks/${pending.id}`)).body.title, pending.title);
  assert.deepEqual(await titles({ q: pending.title }), []);
});

test("search ignores case and accents and matches parts of words in any script", async () => {
  const expected = {
    Maré: ["MARE", "aré".normalize("NFD"), "norte mar"],
    "비단 물결": ["물결", "결", "비단물결", "비단".normalize("NFD"), "studio mul"],
    錦鯉の庭とガラス: ["鯉の", "庭", "ｶﾞﾗｽ", "工房"],
    "Große Straße 100%": ["grosse strasse", "100%", "werkraum"],
    "Đêm rằm": ["dem ram", "СПОЛ"],
    "L’heure bleue": ["l'heure", "heure"],
  };
  for (const [title, queries] of Object.entries(expected)) {
    for (const q of queries) assert.deepEqual(await titles({ q }), [title], q);
  }
});

test("what is typed into search stays text", async () => {
  for (const q of ["%", "_", "\\", "' OR 1=1 --", "a|b", "<->", "werkraux"]) {
    assert.deepEqual(await titles({ q }), [], q);
  }
});

test("search follows a change of title", async () => {
  await updateArtwork(t.db, tide.id, { title: "Preia-mar" });
  assert.deepEqual(await titles({ q: "preia" }), ["Preia-mar"]);
  assert.deepEqual(await titles({ q: "maré" }), []);
});

test("paging neither repeats nor skips when works arrive meanwhile", async () => {
  const before = await titles({});
  const first = await page({ limit: 4 });
  await t.make.artwork();
  const second = await page({ limit: 4, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map((work) => work.title),
    before,
  );
  assert.equal(second.next, null);
});

test("a limit over 100 or a made-up cursor is refused", async () => {
  for (const query of ["limit=101", "limit=0", "cursor=abc", "type=photo", "q=a&q=b"]) {
    assert.equal(outcome(await api.get(`/artworks?${query}`)), "400 invalid_input", query);
  }
});

test("in a large catalogue, search finds exactly what reading every work finds", async () => {
  await insertManyWorks(t, 2500);
  const works = (await listAllWorks(t.db))
    .filter((work) => work.reviewStatus === "live")
    .map(({ id, title, artistName }) => ({ id, text: foldText(`${title} ${artistName}`) }));

  const fragment = fc
    .tuple(fc.constantFrom(...works), fc.nat(12), fc.integer({ min: 2, max: 12 }))
    .map(([{ text }, start, length]) => text.slice(start, start + length).trim())
    .filter((q) => q.length > 1);

  await fc.assert(
    fc.asyncProperty(fragment, async (q) => {
      const matches = works.filter(({ text }) => q.split(" ").every((word) => text.includes(word)));
      assert.deepEqual(
        await allIds({ q }),
        matches.map((work) => work.id),
      );
    }),
    { seed: 2027, numRuns: 30 },
  );
});
