import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MAX_PLAYLISTS, MAX_PLAYLIST_ITEMS } from "../../core/playlists.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { insertManyWorks } from "../../test/server/manyWorks.js";
import { listAllWorks } from "../catalogue/queries.js";

const t = await startTestServer();
after(() => t.close());

const owner = await t.make.account();
const { api } = owner;
const [a, b, c] = [await t.make.artwork(), await t.make.artwork(), await t.make.artwork()];

const idsIn = (playlist) => playlist.items.map((item) => item.artworkId);
const pathOf = async (works) => `/playlists/${(await t.make.playlist(owner, { works })).id}`;

test("a playlist is created, reordered, renamed, timed and deleted", async () => {
  const made = await api.post("/playlists", { name: " Lobby ", artworkIds: [a.id, b.id, a.id] });
  assert.equal(made.status, 201);
  assert.deepEqual([made.body.name, idsIn(made.body)], ["Lobby", [a.id, b.id]]);
  const path = `/playlists/${made.body.id}`;

  await api.patch(path, { artworkIds: [b.id, a.id] });
  await api.patch(path, { stayMinutes: 10 });
  await api.patch(path, { name: "Foyer" });
  const { body: playlist } = await api.get(path);
  assert.deepEqual([playlist.name, playlist.stayMinutes], ["Foyer", 10]);
  assert.deepEqual(
    playlist.items.map(({ position, artwork }) => `${position} ${artwork.title}`),
    [`0 ${b.title}`, `1 ${a.title}`],
  );
  assert.equal((await api.patch(path, { stayMinutes: null })).body.stayMinutes, null);

  assert.equal(outcome(await api.delete(path)), "204");
  assert.deepEqual((await api.get("/playlists")).body, { items: [], next: null });
});

test("works added and removed from several phones at once are none of them lost", async () => {
  const path = await pathOf([a]);
  const add = ({ id }) => api.post(`${path}/items`, { artworkId: id });
  await Promise.all([add(b), add(c), add(b), api.delete(`${path}/items/${a.id}`)]);
  assert.deepEqual(idsIn((await api.get(path)).body).sort(), [b.id, c.id].sort());
});

test("moving a work keeps a work that another phone has added", async () => {
  const path = await pathOf([a, b]);
  await api.post(`${path}/items`, { artworkId: c.id });
  const { body: playlist } = await api.post(`${path}/items`, { artworkId: b.id, position: 0 });
  assert.deepEqual(idsIn(playlist), [b.id, a.id, c.id]);
});

test("a bad edit is refused whole", async () => {
  const path = await pathOf([a]);
  const before = (await api.get(path)).body;
  const hidden = await t.make.artwork({ reviewStatus: "pending" });
  const edits = [
    { name: "  " },
    { name: "x".repeat(61) },
    { name: "nul \u0000" },
    { stayMinutes: 0 },
    { name: "Fine", artworkIds: [b.id, randomUUID()] },
    { artworkIds: [hidden.id] },
  ];
  for (const edit of edits) assert.equal(outcome(await api.patch(path, edit)), "400 invalid_input");
  assert.deepEqual((await api.get(path)).body, before);
});

test("a withdrawn work keeps its place as no longer available", async () => {
  const gone = await t.make.artwork({ reviewStatus: "withdrawn" });
  const locked = await t.make.artwork({ accessTier: "premium" });
  const path = await pathOf([a, gone, locked]);

  const { body: playlist } = await api.patch(path, { artworkIds: [gone.id, locked.id, a.id] });
  assert.deepEqual(playlist.items[0], { artworkId: gone.id, position: 0, artwork: null });

  const [row] = (await api.get("/playlists")).body.items;
  assert.deepEqual([row.itemCount, row.playableCount], [3, 1]);
  assert.deepEqual(
    row.covers.map((cover) => cover.id),
    [locked.id, a.id],
  );
});

test("a playlist that a schedule uses is kept, and the refusal names the schedule", async () => {
  const playlist = await t.make.playlist(owner, { works: [a] });
  const schedule = await t.make.schedule(owner, { screen: await t.make.screen(owner), playlist });

  const refused = await api.delete(`/playlists/${playlist.id}`);
  assert.equal(outcome(refused), "409 playlist_in_use");
  assert.deepEqual(
    refused.body.error.schedules.map(({ id }) => id),
    [schedule.id],
  );

  await api.delete(`/schedules/${schedule.id}`);
  assert.equal(outcome(await api.delete(`/playlists/${playlist.id}`)), "204");
});

test("a playlist holds a thousand works and no more", async () => {
  await insertManyWorks(t, MAX_PLAYLIST_ITEMS);
  const artworkIds = (await listAllWorks(t.db)).slice(0, MAX_PLAYLIST_ITEMS).map(({ id }) => id);
  const { body: full } = await api.post("/playlists", { name: "Everything", artworkIds });
  assert.deepEqual(idsIn(full), artworkIds);

  const oneMore = await api.post(`/playlists/${full.id}/items`, { artworkId: a.id });
  assert.equal(outcome(oneMore), "409 playlist_full");
});

test("an account's last free playlist goes to one of two racing requests", async () => {
  const collector = await t.make.account();
  await t.db.run(
    `INSERT INTO playlists (owner_id, name, updated_at)
     SELECT $1, 'List ' || n, now() FROM generate_series(1, $2) n`,
    [collector.id, MAX_PLAYLISTS - 1],
  );
  const create = () => collector.api.post("/playlists", { name: "Last" });
  const answers = await Promise.all([create(), create()]);
  assert.deepEqual(answers.map(outcome).sort(), ["201", "409 playlist_limit"]);

  const first = (await collector.api.get("/playlists?limit=2")).body;
  const second = (await collector.api.get(`/playlists?limit=1&cursor=${first.next}`)).body;
  const names = [...first.items, ...second.items].map(({ name }) => name);
  assert.deepEqual(names, ["Last", "List 999", "List 998"]);
});
