import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, SECOND } from "../../core/clock.js";
import { isPending } from "../../core/commands.js";
import { until } from "../../test/screens/sockets.js";
import {
  command,
  connectWall,
  makeProgramme,
  pairWall,
  switchOff,
} from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { MAX_WAITING_COMMANDS } from "./delivery.js";

const t = await startTestServer();
const ann = await t.make.account();
after(() => t.close());

const playerOf = async (wall) => (await ann.api.get(wall.path)).body;
const read = async (id) => (await ann.api.get(`/commands/${id}`)).body;
const commandsSentTo = (wall) => wall.messages.filter(({ type }) => type === "command");

const ended = (id) =>
  until(async () => {
    const stored = await read(id);
    return !isPending(stored) && `${stored.state} ${stored.error}`;
  });

const storedCommands = (wall, count) =>
  until(async () => {
    const sql = "SELECT id, state FROM commands WHERE player_id = $1 ORDER BY ordinal";
    const rows = await t.db.rows(sql, [wall.id]);
    return rows.length === count && rows;
  });

test("fit and rotation are acked, stored, and sent again on the next connect", async () => {
  const wall = await pairWall(t, ann);
  const { body: first } = await command(ann, wall, "setFit", { fit: "cover" });
  const { body: second } = await command(ann, wall, "setRotation", { rotation: 90 });
  assert.deepEqual([first.state, second.state], ["acked", "acked"]);
  assert.deepEqual(await read(first.id), first);

  for (const shown of [
    wall.state,
    await playerOf(wall),
    (await connectWall(t, wall.device)).state,
  ]) {
    assert.deepEqual([shown.fit, shown.rotation], ["cover", 90]);
  }
});

test("content, next, previous, pause and play move the wall and the stored state alike", async () => {
  const wall = await pairWall(t, ann);
  const playlist = await makeProgramme(t, ann);
  async function expectAfter(kind, payload, expected) {
    assert.equal((await command(ann, wall, kind, payload)).body.state, "acked");
    assert.deepEqual((await playerOf(wall)).state, wall.state);
    await t.clock.advance(2 * SECOND);
    const { index, positionMs, paused } = wall.programme();
    assert.deepEqual([index, positionMs, paused], expected, kind);
  }
  await expectAfter("setContent", { playlistId: playlist.id }, [0, 2000, false]);
  await expectAfter("next", {}, [1, 2000, false]);
  await expectAfter("pause", undefined, [1, 2000, true]);
  await expectAfter("play", null, [1, 4000, false]);
  await expectAfter("prev", {}, [0, 2000, false]);
  await expectAfter("prev", {}, [2, 2000, false]);
  await expectAfter("setContent", { artworkId: playlist.works[1].id }, [0, 2000, false]);
  assert.deepEqual(Object.keys(wall.state.artworks), [playlist.works[1].id]);
});

test("an offline screen or a missing capability is refused before anything is sent", async () => {
  const wall = await pairWall(t, ann, { capabilities: [] });
  const rotate = await command(ann, wall, "setRotation", { rotation: 90 });
  assert.equal(outcome(rotate), "409 capability_missing");
  assert.equal(outcome(await command(ann, wall, "applyUpdate")), "409 capability_missing");
  await switchOff(ann, wall);
  assert.equal(outcome(await command(ann, wall, "pause")), "409 player_offline");

  const again = await connectWall(t, wall.device);
  await again.flush();
  assert.deepEqual([...commandsSentTo(wall), ...commandsSentTo(again)], []);
});

test("a locked work, another account's records and bad payloads are refused", async () => {
  const bob = await t.make.account();
  const wall = await pairWall(t, ann);
  const send = async (kind, payload) => outcome(await command(ann, wall, kind, payload));
  const locked = await t.make.artwork({ accessTier: "premium" });
  const pending = await t.make.artwork({ reviewStatus: "pending" });
  const bobs = await t.make.playlist(bob);

  assert.equal(await send("setContent", { artworkId: locked.id }), "403 artwork_locked");
  assert.equal(await send("setContent", { artworkId: pending.id }), "404 not_found");
  assert.equal(await send("setContent", { playlistId: bobs.id }), "404 not_found");
  assert.equal(await send("setContent", {}), "400 invalid_input");
  assert.equal(await send("setRotation", { rotation: 45 }), "400 invalid_input");
  assert.equal(outcome(await command(bob, wall, "pause")), "404 not_found");
  assert.deepEqual(commandsSentTo(wall), []);

  const { body } = await command(ann, wall, "pause");
  assert.equal(outcome(await bob.api.get(`/commands/${body.id}`)), "404 not_found");
});

test("a wall may fetch new content before its ack, and never what it was not given", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const playlist = await makeProgramme(t, ann, 1);
  const fetchFull = async ({ id }) =>
    (await t.as(wall.device.token).get(`/artworks/${id}/media`)).body.kind === "full";
  assert.equal(await fetchFull(playlist.works[0]), false);

  const answer = command(ann, wall, "setContent", { playlistId: playlist.id });
  const { id } = await wall.take("command");
  assert.equal(await fetchFull(playlist.works[0]), true);
  wall.send({ type: "ack", id, ok: true });
  await answer;
  assert.equal(await fetchFull(playlist.works[0]), true);
  assert.equal(await fetchFull(await t.make.artwork()), false);
});

test("a refused command fails, stores nothing and brings the wall back", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const answer = command(ann, wall, "setFit", { fit: "fill" });
  const { id, state } = await wall.take("command");
  assert.equal(state.fit, "fill");
  wall.send({ type: "ack", id, ok: false, error: "busy" });

  const { body } = await answer;
  assert.deepEqual([body.state, body.error], ["failed", "busy"]);
  assert.equal((await wall.take("state")).state.fit, "contain");
  assert.equal((await playerOf(wall)).fit, "contain");
});

test("a slow ack is answered as sent after a second, and stored when it comes", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const answer = command(ann, wall, "setFit", { fit: "fill" });
  const { id } = await wall.take("command");
  await t.clock.advance(SECOND);
  assert.equal((await answer).body.state, "sent");
  assert.equal((await playerOf(wall)).fit, "contain");

  await t.clock.advance(14 * SECOND - 1);
  wall.send({ type: "ack", id, ok: true });
  assert.equal(await ended(id), "acked null");
  assert.equal((await playerOf(wall)).fit, "fill");
});

test("after 15 seconds a sent command has failed, even if acked late, and a queued one expired", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const answers = [command(ann, wall, "setFit", { fit: "fill" })];
  await wall.take("command");
  answers.push(command(ann, wall, "setRotation", { rotation: 180 }));
  const [sent, queued] = await storedCommands(wall, 2);
  assert.deepEqual([sent.state, queued.state], ["sent", "queued"]);

  await t.clock.advance(15 * SECOND);
  await Promise.all(answers);
  assert.equal(await ended(sent.id), "failed no_ack");
  assert.equal(await ended(queued.id), "expired not_delivered");
  assert.equal((await wall.take("state")).state.fit, "contain");

  wall.send({ type: "ack", id: sent.id, ok: true });
  assert.equal((await wall.take("state")).state.fit, "contain");
  assert.equal(await ended(sent.id), "failed no_ack");
  assert.equal(commandsSentTo(wall).length, 1);
});

test("one screen cannot ack another's command", async () => {
  const [wall, other] = [await pairWall(t, ann, { acks: false }), await pairWall(t, ann)];
  const answer = command(ann, wall, "setFit", { fit: "fill" });
  other.send({ type: "ack", id: (await wall.take("command")).id, ok: true });
  await other.flush();
  wall.socket.terminate();
  const { body } = await answer;
  assert.deepEqual([body.state, body.error], ["failed", "disconnected"]);
  assert.equal((await playerOf(wall)).fit, "contain");
});

test("commands given at once keep their order, and each builds on the one before", async () => {
  const wall = await pairWall(t, ann);
  const playlist = await makeProgramme(t, ann, 7);
  await command(ann, wall, "setContent", { playlistId: playlist.id });
  await Promise.all([
    command(ann, wall, "setFit", { fit: "cover" }),
    ...Array.from({ length: 12 }, () => command(ann, wall, "next")),
    command(ann, wall, "setRotation", { rotation: 270 }),
  ]);

  const delivered = commandsSentTo(wall).map(({ id }) => ({ id, state: "acked" }));
  assert.deepEqual(await storedCommands(wall, 15), delivered);
  assert.deepEqual(
    [wall.programme().index, wall.state.fit, wall.state.rotation],
    [5, "cover", 270],
  );
  assert.deepEqual((await playerOf(wall)).state, wall.state);
});

test("what changes while a command is under way reaches the wall after it", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const { id: playlistId, works } = await makeProgramme(t, ann);
  const answer = command(ann, wall, "setContent", { playlistId });
  const { id } = await wall.take("command");
  await ann.api.patch(`/playlists/${playlistId}`, { artworkIds: [works[2].id] });
  wall.send({ type: "ack", id, ok: true });
  await answer;
  await wall.stateWhere(({ playlists }) => playlists[playlistId].artworkIds.length === 1);
});

test("unpairing does not wait for an ack", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const answer = command(ann, wall, "pause");
  await wall.take("command");
  await ann.api.delete(wall.path);
  await wall.stateWhere(({ pairing }) => pairing);
  assert.notEqual((await answer).body.state, "acked");
});

test("a screen's queue is bounded", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  const answers = Array.from({ length: MAX_WAITING_COMMANDS + 1 }, () =>
    command(ann, wall, "next"),
  );
  assert.equal((await Promise.race(answers)).body.error, "rate_limited");
  wall.socket.terminate();
  assert.ok((await Promise.all(answers)).every(({ body }) => !isPending(body)));
});

test("commands are pruned after a day", async () => {
  const { body } = await command(ann, await pairWall(t, ann), "pause");
  t.clock.jump(DAY);
  await t.server.prune();
  assert.equal(outcome(await ann.api.get(`/commands/${body.id}`)), "404 not_found");
});
