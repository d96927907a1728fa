import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { command, makeGroup, makeProgramme, pairWall } from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { deleteAccount, updateAccount } from "../accounts/queries.js";
import { updateArtwork } from "../catalogue/queries.js";
import { BEAT_MS } from "../devices/heartbeat.js";

// The date can be moved on by itself, so that a day passes with no socket falling silent.
const steady = createTestClock();
let dateShift = 0;
const t = await startTestServer({ clock: { ...steady, now: () => steady.now() + dateShift } });
after(() => t.close());

const idsOf = (records) => records.map(({ id }) => id);
const worksOn = (wall, count) =>
  wall.stateWhere(({ artworks }) => Object.keys(artworks).length === count);

async function wallShowingThreeWorks() {
  const ann = await t.make.account();
  const wall = await pairWall(t, ann);
  const playlist = await makeProgramme(t, ann);
  await command(ann, wall, "setContent", { playlistId: playlist.id });
  return { ann, wall, works: playlist.works, playlistPath: `/playlists/${playlist.id}` };
}

test("screens are listed in pages, by group, by id and by name", async () => {
  const ann = await t.make.account();
  const walls = [];
  for (const name of ["Café", "Hall", "100% bar"]) walls.push(await pairWall(t, ann, { name }));
  const foreign = await pairWall(t, await t.make.account());
  const group = await makeGroup(ann, [walls[1]]);
  const list = async (query) => (await ann.api.get(`/players?${query}`)).body;
  const names = async (query) => (await list(query)).items.map(({ name }) => name);

  assert.deepEqual(await names("limit=2"), ["Café", "Hall"]);
  assert.deepEqual(await names(`cursor=${(await list("limit=2")).next}`), ["100% bar"]);
  assert.deepEqual(await names(`groupId=${group.id}`), ["Hall"]);
  assert.deepEqual(await names(`ids=${walls[2].id},${foreign.id}`), ["100% bar"]);
  assert.deepEqual(await names("q=CAFE"), ["Café"]);
});

test("name, sound, label and city reach the wall", async () => {
  const ann = await t.make.account();
  const wall = await pairWall(t, ann);
  const [{ countryName, ...city }] = (await ann.api.get("/cities?q=seoul")).body.items;
  const changes = { name: ' "Grand"  hall ', sound: true, label: false, cityId: city.id };
  const { body: player } = await ann.api.patch(wall.path, changes);
  assert.deepEqual(player.city, city);

  const { name, label, place } = await wall.stateWhere(({ sound }) => sound);
  assert.deepEqual([name, label, place], ['"Grand" hall', false, city]);
  for (const wrong of [{ name: " " }, { name: "x".repeat(41) }, { cityId: "0" }]) {
    assert.equal(outcome(await ann.api.patch(wall.path, wrong)), "400 invalid_input");
  }
});

test("a capable wall is asked to store its owner's playlist until that is deleted", async () => {
  const ann = await t.make.account();
  const [wall, plain] = [await pairWall(t, ann), await pairWall(t, ann, { capabilities: [] })];
  const playlist = await makeProgramme(t, ann);
  const ask = async ({ path }, { id }) =>
    outcome(await ann.api.patch(path, { storePlaylistIds: [id] }));

  assert.equal(await ask(plain, playlist), "409 capability_missing");
  assert.equal(await ask(wall, await t.make.playlist(await t.make.account())), "404 not_found");
  assert.equal(await ask(wall, playlist), "200");
  const { artworks } = await worksOn(wall, 3);
  assert.equal(artworks[playlist.works[0].id].sha256, playlist.works[0].files.wall.sha256);
  assert.equal(wall.programme().reason, "holding");

  await ann.api.delete(`/playlists/${playlist.id}`);
  assert.deepEqual((await worksOn(wall, 0)).storePlaylistIds, []);
});

test("a wall follows edits to its playlist without leaving the work that it shows", async () => {
  const { ann, wall, works, playlistPath } = await wallShowingThreeWorks();
  dateShift += 10 * 60_000 + 25_000;
  const showing = () => [wall.programme().artwork.id, wall.programme().positionMs];
  assert.deepEqual(showing(), [works[1].id, 5000]);

  await ann.api.patch(playlistPath, { artworkIds: idsOf([await t.make.artwork(), ...works]) });
  await worksOn(wall, 4);
  assert.deepEqual(showing(), [works[1].id, 5000]);

  await ann.api.delete(`${playlistPath}/items/${works[1].id}`);
  await worksOn(wall, 3);
  assert.deepEqual(showing(), [works[2].id, 0]);

  await ann.api.delete(playlistPath);
  await worksOn(wall, 0);
  assert.equal(wall.programme().reason, "holding");
});

test("a wall hears at once when a work or access is withdrawn, and when it returns", async () => {
  const { ann, wall, works } = await wallShowingThreeWorks();
  await updateArtwork(t.db, works[0].id, { accessTier: "premium" });
  await worksOn(wall, 2);
  assert.equal(wall.programme().artwork.id, works[1].id);

  await updateAccount(t.db, ann.id, { tiers: ["standard", "premium"] });
  await worksOn(wall, 3);
  await updateAccount(t.db, ann.id, { access: { ...ann.access, screens: false } });
  await worksOn(wall, 0);
  await updateAccount(t.db, ann.id, { access: { ...ann.access, view: false } });
  await worksOn(wall, 3);
  await updateAccount(t.db, ann.id, { viewingAccessUntil: new Date(t.clock.now()) });
  await worksOn(wall, 0);
});

test("a connected wall's access is renewed within a day", async () => {
  const { wall } = await wallShowingThreeWorks();
  dateShift += DAY / 2;
  const due = t.clock.now();
  await t.clock.advance(BEAT_MS);
  await wall.stateWhere(({ access }) => access.accessCheckedAt >= due);
});

test("deleting an account with groups and schedules returns its screens to their codes", async () => {
  const { ann, wall } = await wallShowingThreeWorks();
  const { id: targetId } = await makeGroup(ann, [wall]);
  const { playlistId } = wall.state.content;
  const week = { weekdays: [1], start: "09:00", end: "12:00", tz: "UTC" };
  await ann.api.post("/schedules", { targetType: "group", targetId, playlistId, ...week });
  await wall.stateWhere(({ schedules }) => schedules.length === 1);

  await deleteAccount(t.db, ann.id);
  await wall.stateWhere(({ pairing }) => pairing);
});
