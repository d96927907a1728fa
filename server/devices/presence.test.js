import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, SECOND } from "../../core/clock.js";
import { CLOSE } from "../../core/protocol.js";
import { openEvents, openSocket } from "../../test/screens/sockets.js";
import {
  command,
  connectWall,
  pairWall,
  playerWhere,
  switchOff,
} from "../../test/screens/walls.js";
import { startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
const ann = await t.make.account();
after(() => t.close());

const statusIs = (wall, expected, account = ann) =>
  playerWhere(account, wall, ({ status }) => status === expected);

test("a screen's status and work show in its record, but never a work that is not live", async () => {
  const wall = await pairWall(t, ann);
  const work = await t.make.artwork({ title: "Tide" });
  wall.send({ type: "status", status: "playing", nowPlaying: work.id });
  const playing = await statusIs(wall, "playing");
  assert.deepEqual([playing.nowPlaying, playing.nowPlayingArtwork.title], [work.id, "Tide"]);

  const secret = await t.make.artwork({ reviewStatus: "pending" });
  wall.send({ type: "status", status: "error", nowPlaying: secret.id });
  assert.equal((await statusIs(wall, "error")).nowPlayingArtwork, null);
});

test("45 seconds of silence mean offline, last seen when it last spoke", async () => {
  const [silent, talking] = [await pairWall(t, ann), await pairWall(t, ann)];
  await t.clock.advance(10 * SECOND);
  await silent.flush();
  const spokeAt = t.clock.now();

  await t.clock.advance(30 * SECOND);
  await talking.flush();
  await t.clock.advance(15 * SECOND - 1);
  await t.server.settled();
  assert.equal((await ann.api.get(silent.path)).body.status, "online");

  await t.clock.advance(1);
  assert.equal(Date.parse((await statusIs(silent, "offline")).lastSeen), spokeAt);
  assert.equal((await ann.api.get(talking.path)).body.status, "online");
});

test("a second socket replaces the first, whose end leaves the screen online", async () => {
  const first = await pairWall(t, ann);
  const second = await connectWall(t, first.device);
  assert.equal(await first.closed(), CLOSE.replaced);
  await t.server.settled();
  assert.equal((await command(ann, second, "pause")).body.state, "acked");
});

test("a hello updates what the device is, and drops capabilities that are unknown", async () => {
  const { device } = await pairWall(t, ann);
  const hello = { osVersion: "2.0", capabilities: ["rotation", "hologram"], tz: "Mars/Olympus" };
  const { osVersion, capabilities, tz } = await statusIs(
    await connectWall(t, device, hello),
    "online",
  );
  assert.deepEqual([osVersion, capabilities, tz], ["2.0", ["rotation"], null]);
});

test("what a wall holds, and until when it plays, outlast its connection", async () => {
  const wall = await pairWall(t, ann);
  const { id } = await t.make.artwork();
  const storage = { artworkIds: [id], current: null, full: false, usedBytes: 4096 };
  wall.send({ type: "status", status: "online", nowPlaying: null, storage });
  wall.send({ type: "status", status: "playing", nowPlaying: id });
  await statusIs(wall, "playing");
  await switchOff(ann, wall);

  const renewedAt = t.clock.now();
  t.clock.jump(3 * DAY);
  const { body: player } = await ann.api.get(wall.path);
  assert.deepEqual(player.storage, storage);
  assert.equal(Date.parse(player.offlineUntil), renewedAt + 30 * DAY);
});

test("a socket is closed for an unknown token, another protocol or no hello", async () => {
  const { device } = await pairWall(t, ann);
  async function closeCodeAfter(hello) {
    const peer = await openSocket(t, "/devices/socket");
    if (hello) peer.send({ type: "hello", ...hello });
    else await t.clock.advance(10 * SECOND);
    await peer.closed();
    assert.deepEqual(peer.messages, []);
    return peer.closeCode;
  }
  assert.equal(await closeCodeAfter({ protocol: 1, token: ann.token }), CLOSE.unknownToken);
  assert.equal(await closeCodeAfter({ protocol: 2, token: device.token }), CLOSE.badHello);
  assert.equal(await closeCodeAfter(), CLOSE.badHello);
});

test("an open app hears of its own screens' changes and of nobody else's", async () => {
  const [cat, dan] = [await t.make.account(), await t.make.account()];
  const [app, otherApp] = [await openEvents(t, cat), await openEvents(t, dan)];
  const wall = await pairWall(t, cat);
  assert.equal((await app.take("changed")).playerIds, null);

  const changes = [
    () => wall.send({ type: "status", status: "error", nowPlaying: null }),
    () => command(cat, wall, "setFit", { fit: "cover" }),
    () => cat.api.patch(wall.path, { name: "Terrace" }),
    () => wall.socket.terminate(),
  ];
  for (const change of changes) {
    await t.server.settled();
    app.skip();
    await change();
    assert.deepEqual((await app.take("changed")).playerIds, [wall.id]);
  }
  assert.deepEqual(otherApp.messages, [{ type: "ready" }]);
});

test("events need a session with screen access, for as long as they flow", async () => {
  const viewer = await t.make.account({ access: ["view"] });
  for (const token of [viewer.token, (await pairWall(t, ann)).device.token]) {
    const refused = await openSocket(t, "/events");
    refused.send({ type: "hello", token });
    assert.equal(await refused.closed(), CLOSE.unknownToken);
  }

  const eve = await t.make.account();
  const app = await openEvents(t, eve);
  await t.clock.advance(15 * SECOND);
  await app.take("alive");
  await eve.api.post("/auth/logout");
  await t.clock.advance(15 * SECOND);
  assert.equal(await app.closed(), CLOSE.unknownToken);
});

test("stopping the server takes its screens offline", async () => {
  const wall = await pairWall(t, ann);
  await t.restart();
  assert.equal((await ann.api.get(wall.path)).body.status, "offline");
});
