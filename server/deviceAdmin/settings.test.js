import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE, SECOND } from "../../core/clock.js";
import { startSimulatedPlayer } from "../../dev/players/startSimulatedPlayer.js";
import { until } from "../../test/screens/sockets.js";
import { VENDOR_DEVICE, pairVendorPlayer } from "../../test/os/vendorPlayer.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());
const owner = await t.make.account();
const tide = await t.make.artwork({ title: "Tide" });
const ember = await t.make.artwork({ title: "Ember" });
const locked = await t.make.artwork({ accessTier: "premium" });

/** A player that has stored a playlist of one work, and has then gone offline. */
async function playerHoldingTide() {
  const paired = await pairVendorPlayer(t, owner);
  const { identity, player } = paired;
  const playlist = await t.make.playlist(owner, { works: [tide] });
  const connect = () => startSimulatedPlayer({ serverUrl: t.url, device: VENDOR_DEVICE, identity });

  await owner.api.patch(`/players/${player.id}`, { storePlaylistIds: [playlist.id] });
  const wall = await connect();
  await until(
    async () => (await owner.api.get(`/players/${player.id}`)).body.storage?.artworkIds.length,
  );
  await wall.stop();
  const exhibit = ({ id }) =>
    paired.admin.change({ offlineExhibition: true, offlinePlaylistId: id });
  return { ...paired, playlist, connect, exhibit };
}

test("only the owner of a vendorOS player has its Device Admin", async () => {
  const generic = await pairVendorPlayer(t, owner, { osType: "generic" });
  assert.equal(outcome(await owner.api.get(generic.admin.path)), "409 capability_missing");

  const { admin } = await pairVendorPlayer(t, owner);
  assert.equal(outcome(await (await t.make.account()).api.get(admin.path)), "404 not_found");
  const { pinSet, autoRecovery, offlineExhibition } = await admin.read();
  assert.deepEqual([pinSet, autoRecovery, offlineExhibition], [false, true, false]);
});

test("the exhibition takes only a playlist that is whole on the player", async () => {
  const { admin, playlist, exhibit } = await playerHoldingTide();
  for (const works of [[], [tide, locked], [tide, ember, locked]]) {
    const refused = await exhibit(await t.make.playlist(owner, { works }));
    assert.equal(outcome(refused), "409 playlist_not_stored");
  }
  const { id, name, ...newest } = (await owner.api.get(`${admin.path}/playlists`)).body.items[0];
  assert.deepEqual(newest, {
    ready: false,
    itemCount: 3,
    storedCount: 1,
    lockedCount: 1,
    missingCount: 1,
    missingTitles: ["Ember"],
  });

  const strangers = await t.make.playlist(await t.make.account(), { works: [tide] });
  assert.equal(outcome(await exhibit(strangers)), "404 not_found");
  assert.equal(outcome(await admin.change({ offlineExhibition: true })), "400 invalid_input");
  assert.equal((await admin.read()).offlineExhibition, false);
  assert.equal((await exhibit(playlist)).body.offlineExhibition, true);

  await owner.api.delete(`/playlists/${playlist.id}`);
  const { offlineExhibition, exhibition } = await admin.read();
  assert.deepEqual([offlineExhibition, exhibition], [false, null]);
});

test("an exhibition that gains a work says so, stays on, and is stored again", async (context) => {
  const { admin, player, playlist, connect, exhibit } = await playerHoldingTide();
  await exhibit(playlist);
  await owner.api.patch(`/players/${player.id}`, { storePlaylistIds: [] });
  await owner.api.post(`/playlists/${playlist.id}/items`, { artworkId: ember.id });

  const { body } = await admin.change({ autoRecovery: false });
  assert.deepEqual([body.offlineExhibition, body.exhibition.missingTitles], [true, ["Ember"]]);

  const wall = await connect();
  context.after(() => wall.stop());
  await until(async () => (await admin.read()).exhibition.ready);
});

test("an update whose box has gone quiet does not stay under way", async () => {
  const { admin, device } = await pairVendorPlayer(t, owner);
  const update = {
    version: "1.1.0",
    phase: "restarting",
    progress: 1,
    reason: null,
    at: t.clock.now(),
  };
  await device.post("/devices/report", { version: "1.0.0", hasKey: true, update, faults: [] });
  assert.equal((await admin.read()).update.phase, "restarting");
  t.clock.jump(4 * MINUTE);
  assert.equal((await admin.read()).update.reason, "silent");
});

test("faults from before the pairing are not shown", async () => {
  const { admin, device } = await pairVendorPlayer(t, owner);
  const fault = (kind, at) => ({ kind, at, endedAt: at + SECOND, restarts: 1 });
  const faults = [fault("frozen", t.clock.now()), fault("crashed", t.clock.now() - MINUTE)];
  await device.post("/devices/report", { version: "1.0.0", hasKey: true, update: null, faults });
  assert.deepEqual(
    (await admin.read()).faults.map(({ kind }) => kind),
    ["frozen"],
  );
});
