import assert from "node:assert/strict";
import { after, test } from "node:test";
import { SECOND } from "../../core/clock.js";
import { until } from "../../test/screens/sockets.js";
import {
  command,
  connectWall,
  makeGroup,
  makeProgramme,
  pairWall,
  switchOff,
} from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());

async function venue(...names) {
  const ann = await t.make.account();
  const walls = [];
  for (const name of names) walls.push(await pairWall(t, ann, { name }));
  const content = { playlistId: (await makeProgramme(t, ann)).id };
  return { ann, walls, content, group: await makeGroup(ann, walls) };
}

function placeOf(wall) {
  const { index, positionMs, paused } = wall.programme();
  return `${index}+${positionMs}${paused ? " paused" : ""}`;
}

const results = ({ body }) =>
  body.items.map((item) => `${item.playerName} ${item.error ?? item.state}`);

test("a group is made, renamed, given other members and deleted", async () => {
  const { ann, walls, group } = await venue("Hall", "Bar", "Terrace");
  await switchOff(ann, walls[2]);
  const [listed] = (await ann.api.get("/groups")).body.items;
  assert.deepEqual(
    [listed.onlineCount, listed.previews.map(({ name }) => name)],
    [2, ["Hall", "Bar", "Terrace"]],
  );

  const upstairs = await makeGroup(ann, [walls[1]], "Upstairs");
  const { body: renamed } = await ann.api.patch(group.path, { name: "Lobby" });
  assert.deepEqual([renamed.name, renamed.playerIds], ["Lobby", [walls[0].id, walls[2].id]]);

  await ann.api.patch(group.path, { playerIds: [walls[2].id] });
  assert.equal(outcome(await ann.api.delete(upstairs.path)), "204");
  const { items } = (await ann.api.get("/players")).body;
  assert.deepEqual(
    items.map(({ groupId }) => groupId),
    [null, null, group.id],
  );
});

test("a group takes only its owner's capable screens, and a refusal changes nothing", async () => {
  const { ann, walls, group } = await venue("Hall");
  const bob = await t.make.account();
  const [plain, bobs] = [await pairWall(t, ann, { capabilities: [] }), await pairWall(t, bob)];
  const change = async ({ id }) =>
    outcome(await ann.api.patch(group.path, { name: "New", playerIds: [id] }));

  assert.equal(await change(plain), "409 capability_missing");
  assert.equal(await change(bobs), "404 not_found");
  assert.equal(outcome(await command(bob, group, "pause")), "404 not_found");
  assert.deepEqual(results(await command(ann, group, "pause", {}, { playerIds: [bobs.id] })), []);
  const { name, playerIds } = (await ann.api.get(group.path)).body;
  assert.deepEqual([name, playerIds], [group.name, [walls[0].id]]);
});

test("a group's command says per screen what happened, and later what became of it", async () => {
  const { ann, walls } = await venue("Hall", "Bar", "Terrace");
  const fixed = await pairWall(t, ann, { name: "Lift", capabilities: ["groups"] });
  const group = await makeGroup(ann, [...walls, fixed]);
  walls[1].acks = false;
  await switchOff(ann, walls[2]);

  const answer = command(ann, group, "setRotation", { rotation: 90 });
  const slow = await walls[1].take("command");
  await until(async () => (await ann.api.get(walls[0].path)).body.rotation === 90);
  await t.server.settled();
  await t.clock.advance(SECOND);
  const missed = ["Terrace player_offline", "Lift capability_missing"];
  assert.deepEqual(results(await answer), ["Hall acked", "Bar sent", ...missed]);

  walls[1].send({ type: "ack", id: slow.id, ok: true });
  const path = `${group.path}/commands/${(await answer).body.id}`;
  await until(async () => results(await ann.api.get(path))[1] === "Bar acked");
});

test("a retry brings a screen that missed commands in step with the rest", async () => {
  const { ann, walls, group, content } = await venue("Hall", "Terrace");
  let terrace = walls[1];
  for (const [kind, payload] of [["setContent", content], ["next"], ["pause"], ["play"]]) {
    await switchOff(ann, terrace);
    await command(ann, group, kind, payload);
    await t.clock.advance(3 * SECOND);
    terrace = await connectWall(t, terrace.device);

    const hallBefore = placeOf(walls[0]);
    const retry = await command(ann, group, kind, payload, { playerIds: [terrace.id] });
    assert.deepEqual(results(retry), ["Terrace acked"]);
    assert.deepEqual([placeOf(walls[0]), placeOf(terrace)], [hallBefore, hallBefore], kind);
    await t.clock.advance(SECOND);
  }
});

test("a screen falls in step on joining a group, or on being sent what the group shows", async () => {
  const { ann, walls, group, content } = await venue("Hall", "Bar");
  const late = await pairWall(t, ann);
  await command(ann, walls[0], "setContent", content);
  await t.clock.advance(23 * SECOND);
  await command(ann, walls[1], "setContent", content);
  await command(ann, late, "setContent", content);
  assert.deepEqual([...walls, late].map(placeOf), ["1+3000", "1+3000", "0+0"]);

  await ann.api.patch(group.path, { playerIds: [...group.playerIds, late.id] });
  await until(() => placeOf(late) === "1+3000");
});

test("a member can be moved by itself, and the group's next command gathers all again", async () => {
  const { ann, walls, group, content } = await venue("Hall", "Bar");
  await command(ann, group, "setContent", content);
  await t.clock.advance(SECOND);
  await command(ann, walls[1], "pause");
  await t.clock.advance(SECOND);
  assert.deepEqual(walls.map(placeOf), ["0+2000", "0+1000 paused"]);
  await command(ann, walls[1], "play");
  assert.deepEqual(walls.map(placeOf), ["0+2000", "0+2000"]);

  await command(ann, walls[1], "next");
  await t.clock.advance(SECOND);
  assert.deepEqual(walls.map(placeOf), ["0+3000", "1+1000"]);
  await command(ann, group, "next");
  assert.deepEqual(walls.map(placeOf), ["2+0", "2+0"]);
});

test("a slow member ends where the others did, however many commands waited for it", async () => {
  const { ann, walls, group, content } = await venue("Hall", "Bar");
  await command(ann, group, "setContent", content);
  walls.forEach((wall) => wall.skip());
  walls[1].acks = false;
  for (const kind of ["next", "next", "pause"]) {
    await t.clock.advance(SECOND);
    const answer = command(ann, group, kind);
    await walls[0].take("command");
    await t.clock.advance(SECOND);
    await answer;
  }
  walls[1].acks = true;
  walls[1].send({ type: "ack", id: (await walls[1].take("command")).id, ok: true });
  await walls[1].take("command", ({ kind }) => kind === "pause");
  assert.deepEqual(walls.map(placeOf), ["2+2000 paused", "2+2000 paused"]);
});
