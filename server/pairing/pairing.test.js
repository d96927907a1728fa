import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR, MINUTE, SECOND } from "../../core/clock.js";
import { CLOSE } from "../../core/protocol.js";
import { openSocket } from "../../test/screens/sockets.js";
import {
  command,
  connectWall,
  makeGroup,
  makeProgramme,
  pairWall,
  registerDevice,
  TELEVISION,
} from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { REGISTRATIONS } from "../devices/routes.js";

const t = await startTestServer();
after(() => t.close());

const enter = (account, code, name) => account.api.post("/pairing", { code, name });
const listNames = async (account) =>
  (await account.api.get("/players")).body.items.map(({ name }) => name);

async function enterWrongCodes(account, count) {
  for (let i = 0; i < count; i += 1) {
    assert.equal(outcome(await enter(account, "WRONG222")), "404 code_unknown");
  }
}

test("a paired screen is online under its name, in the largest city of its zone", async () => {
  const ann = await t.make.account();
  const device = await registerDevice(t);
  const wall = await connectWall(t, device, { tz: "Asia/Seoul" });
  assert.deepEqual(wall.state.pairing, { code: device.code, expiresAt: device.expiresAt });
  assert.equal(Date.parse(device.expiresAt), t.clock.now() + 10 * MINUTE);

  const { body: player } = await enter(ann, device.code, "Hall");
  assert.deepEqual([player.name, player.status, player.city.name], ["Hall", "online", "Seoul"]);
  const state = await wall.stateWhere(({ pairing }) => pairing === null);
  assert.deepEqual(state, player.state);
});

test("a screen paired before its first hello gets its city from that hello", async () => {
  const ann = await t.make.account();
  const device = await registerDevice(t);
  assert.equal((await enter(ann, device.code)).body.status, "offline");
  const wall = await connectWall(t, device, { tz: "Europe/Paris" });
  assert.equal(wall.state.place.name, "Paris");
});

test("a code pairs in lower case, with separators, and with 0 and 1 for O and I", async () => {
  const ann = await t.make.account();
  const typings = { K7RM4XQ2: "k7rm-4xq2", K7RM4XQ3: " K7RM 4XQ3 ", OIOI4XQ2: "01014XQ2" };
  for (const [code, typed] of Object.entries(typings)) {
    const { id } = await registerDevice(t);
    await t.db.run("UPDATE pairing_codes SET code = $2 WHERE device_id = $1", [id, code]);
    assert.equal(outcome(await enter(ann, typed)), "200");
  }
  assert.deepEqual(await listNames(ann), ["Screen 1", "Screen 2", "Screen 3"]);
  assert.equal(outcome(await enter(ann, "K7RM")), "400 invalid_input");
});

test("a code sent 30 times at once makes one screen, and nobody else's", async () => {
  const [ann, bob] = [await t.make.account(), await t.make.account()];
  const { code } = await registerDevice(t);
  const answers = await Promise.all(Array.from({ length: 30 }, () => enter(ann, code)));
  assert.deepEqual([...new Set(answers.map(outcome))], ["200"]);
  assert.equal((await listNames(ann)).length, 1);

  t.clock.jump(HOUR);
  assert.equal((await enter(ann, code)).body.id, answers[0].body.id);
  const refusal = await enter(bob, code);
  assert.equal(outcome(refusal), "409 code_taken");
  assert.equal(refusal.body.error.message, "This screen belongs to another account");
});

test("of two accounts that race for a code, one gets the screen", async () => {
  const accounts = [await t.make.account(), await t.make.account()];
  const { code } = await registerDevice(t);
  const answers = await Promise.all(accounts.map((account) => enter(account, code)));
  assert.deepEqual(answers.map(outcome).sort(), ["200", "409 code_taken"]);
});

test("a code works for ten minutes, is then expired, and is forgotten after a day", async () => {
  const ann = await t.make.account();
  const [early, late] = [await registerDevice(t), await registerDevice(t)];
  t.clock.jump(10 * MINUTE - 1);
  assert.equal(outcome(await enter(ann, early.code)), "200");
  t.clock.jump(1);
  await t.server.prune();
  assert.equal(outcome(await enter(ann, late.code)), "410 code_expired");
  assert.equal((await listNames(ann)).length, 1);

  t.clock.jump(DAY);
  await t.server.prune();
  assert.equal(outcome(await enter(ann, late.code)), "404 code_unknown");
  const forgotten = await openSocket(t, "/devices/socket");
  forgotten.send({ type: "hello", protocol: 1, token: late.token });
  assert.equal(await forgotten.closed(), CLOSE.unknownToken);
  assert.equal((await connectWall(t, early)).state.pairing, null);
});

test("a display gets a new code while its last still works, and after a night too", async () => {
  const ann = await t.make.account();
  const device = await registerDevice(t);
  const wall = await connectWall(t, device);
  for (let waited = 0; waited < 9 * MINUTE; waited += 30 * SECOND) {
    t.clock.jump(30 * SECOND);
    await wall.flush();
  }
  await wall.stateWhere(({ pairing }) => pairing.code !== device.code);
  assert.ok(Date.parse(device.expiresAt) > t.clock.now());

  t.clock.jump(12 * HOUR);
  const { state } = await connectWall(t, device);
  assert.equal(outcome(await enter(ann, state.pairing.code)), "200");
});

test("five wrong entries lock even a right code out for five minutes", async () => {
  const [ann, bob] = [await t.make.account(), await t.make.account()];
  const { code } = await registerDevice(t);
  await enterWrongCodes(ann, 4);
  assert.equal(outcome(await enter(ann, (await pairWall(t, bob)).device.code)), "409 code_taken");

  const locked = await enter(ann, code);
  assert.equal(outcome(locked), "429 pairing_locked");
  assert.equal(locked.headers.get("Retry-After"), "300");
  await pairWall(t, bob);
  t.clock.jump(5 * MINUTE);
  assert.equal(outcome(await enter(ann, code)), "200");
});

test("wrong entries older than ten minutes, and browsing, do not count", async () => {
  const ann = await t.make.account();
  await enterWrongCodes(ann, 4);
  t.clock.jump(10 * MINUTE);
  await enterWrongCodes(ann, 4);
  for (let page = 0; page < 60; page += 1) await ann.api.get("/artworks");
  assert.equal(outcome(await enter(ann, (await registerDevice(t)).code)), "200");
});

test("an account's limit on screens holds under a race and locks nothing", async () => {
  const ann = await t.make.account({ screenLimit: 2 });
  const devices = await Promise.all(Array.from({ length: 9 }, () => registerDevice(t)));
  const answers = await Promise.all(devices.map(({ code }) => enter(ann, code)));
  assert.deepEqual(answers.map(outcome).sort(), [
    "200",
    "200",
    ...Array(7).fill("409 screen_limit"),
  ]);
});

test("unpairing retires the player with all it had, and the next pairing starts anew", async () => {
  const [ann, bob] = [await t.make.account(), await t.make.account()];
  const wall = await pairWall(t, ann);
  const { id: playlistId, works } = await makeProgramme(t, ann, 1);
  const group = await makeGroup(ann, [wall]);
  const week = { weekdays: [1], start: "09:00", end: "12:00", tz: "UTC" };
  await ann.api.post("/schedules", {
    targetType: "player",
    targetId: wall.id,
    playlistId,
    ...week,
  });
  await command(ann, wall, "setContent", { playlistId });
  await command(ann, wall, "setFit", { fit: "cover" });

  const retiredId = wall.id;
  assert.equal(outcome(await bob.api.delete(wall.path)), "404 not_found");
  assert.equal(outcome(await ann.api.delete(wall.path)), "204");
  const { pairing, playerId, artworks } = await wall.stateWhere((state) => state.pairing);
  assert.deepEqual([playerId, artworks], [null, {}]);
  assert.deepEqual((await ann.api.get("/schedules")).body.items, []);
  assert.deepEqual((await ann.api.get(group.path)).body.playerIds, []);
  assert.equal((await t.as(wall.device.token).get(`/artworks/${works[0].id}/media`)).status, 401);
  assert.equal(outcome(await enter(ann, wall.device.code)), "410 code_expired");

  const { body: player } = await enter(bob, pairing.code);
  assert.notEqual(player.id, retiredId);
  assert.deepEqual([player.fit, player.state.content], ["contain", null]);
});

test("one address registers a venue's 600 screens in ten minutes, and not without end", async () => {
  assert.ok(REGISTRATIONS.max >= 600);
  await registerDevice(t);
  await t.db.run("UPDATE rate_limits SET used = $1 WHERE name = 'devices'", [
    REGISTRATIONS.max - 1,
  ]);
  await registerDevice(t);
  assert.equal(outcome(await t.api.post("/devices", TELEVISION)), "429 rate_limited");
  t.clock.jump(10 * MINUTE);
  await registerDevice(t);
});
