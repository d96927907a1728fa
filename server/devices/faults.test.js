// Two server processes on one database: this one, whose clock can be pushed on, and a child.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pino } from "pino";
import { COMMAND_TIMEOUT_MS, isPending } from "../../core/commands.js";
import { CLOSE } from "../../core/protocol.js";
import { onServer } from "../../dev/postgres.js";
import { createRunningClock } from "../../test/clock.js";
import { startServerProcess } from "../../test/screens/serverProcess.js";
import { openEvents, openSocket, until } from "../../test/screens/sockets.js";
import {
  command,
  connectWall,
  makeGroup,
  makeProgramme,
  pairWall,
  playerWhere,
  registerDevice,
} from "../../test/screens/walls.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { BEAT_MS, NODE_SILENCE_MS } from "./heartbeat.js";
import { retireNodes } from "./queries.js";

const t = await startTestServer({ clock: createRunningClock(), log: pino({ level: "silent" }) });
const other = { ...(await startServerProcess(t.environment)), clock: t.clock };
after(async () => {
  await other.stop("SIGKILL");
  await t.close();
});

const through = (server, account) => ({ ...account, api: server.as(account.token) });
const statusIs = (account, wall, expected) =>
  playerWhere(account, wall, ({ status }) => status === expected);
const commandsSentTo = (wall) => wall.messages.filter(({ type }) => type === "command");

const endOf = (account, id) =>
  until(async () => {
    const { status, body } = await account.api.get(`/commands/${id}`);
    return status === 200 && !isPending(body) && body.state;
  });

async function obey(account, ...order) {
  const { body } = await command(account, ...order);
  for (const { id } of body.items ?? [body]) assert.equal(await endOf(account, id), "acked");
}

const cutConnections = () =>
  onServer((client) =>
    client.query(
      "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
      [t.database.name],
    ),
  );

const allowConnections = (allowed) =>
  onServer((client) =>
    client.query(`ALTER DATABASE ${t.database.name} ALLOW_CONNECTIONS ${allowed}`),
  );

test("commands, edits and events reach screens and apps on the other process", async () => {
  const ann = await t.make.account();
  const [near, far] = [await pairWall(t, ann), await pairWall(other, ann)];
  await obey(ann, far, "setFit", { fit: "cover" });
  await obey(through(other, ann), near, "setFit", { fit: "fill" });
  assert.deepEqual([near.state.fit, far.state.fit], ["fill", "cover"]);

  const group = await makeGroup(ann, [near, far]);
  const { id: playlistId } = await makeProgramme(t, ann);
  await obey(ann, group, "setContent", { playlistId });
  await obey(ann, group, "next");
  assert.equal(far.state.hold.anchor, near.state.hold.anchor);
  await ann.api.patch(`/playlists/${playlistId}`, { name: "Evenings" });
  await far.stateWhere(({ playlists }) => playlists[playlistId].name === "Evenings");

  const app = await openEvents(t, ann);
  far.socket.terminate();
  await app.take("changed", ({ playerIds }) => playerIds?.includes(far.id));
});

test("commands that race through both processes each run once", async () => {
  const ann = await t.make.account();
  const wall = await pairWall(t, ann);
  await obey(ann, wall, "setContent", { playlistId: (await makeProgramme(t, ann, 7)).id });
  await obey(ann, wall, "pause");
  const senders = [ann, through(other, ann)];
  await Promise.all(Array.from({ length: 10 }, (_, i) => obey(senders[i % 2], wall, "next")));
  assert.deepEqual([commandsSentTo(wall).length, wall.programme().index], [12, 3]);
});

test("the pairing lock and the limit on screens hold across both", async () => {
  const enterAll = async (account, codes) => {
    const senders = [account, through(other, account)];
    const answers = codes.map((code, i) => senders[i % 2].api.post("/pairing", { code }));
    return (await Promise.all(answers)).map(({ status }) => status).sort();
  };
  const guesses = await enterAll(await t.make.account(), Array(8).fill("WRONG222"));
  assert.deepEqual(guesses, [404, 404, 404, 404, 404, 429, 429, 429]);

  const codes = [(await registerDevice(t)).code, (await registerDevice(other)).code];
  assert.deepEqual(await enterAll(await t.make.account({ screenLimit: 1 }), codes), [200, 409]);
});

test("a screen that moves to the other process stays online when its old socket ends", async () => {
  const ann = await t.make.account();
  const old = await pairWall(t, ann);
  const moved = await connectWall(other, old.device);
  old.send({ type: "status", status: "error", nowPlaying: null });
  assert.equal(await old.closed(), CLOSE.replaced);
  await t.server.settled();
  assert.equal((await ann.api.get(moved.path)).body.status, "online");
  await obey(ann, moved, "pause");
});

test("when the database's connections are cut, walls stay on and both processes carry on", async () => {
  const ann = await t.make.account();
  const [near, far] = [await pairWall(t, ann), await pairWall(other, ann)];
  const group = await makeGroup(ann, [near, far]);
  await obey(ann, group, "setRotation", { rotation: 90 });
  [near, far].forEach((wall) => wall.skip());

  await cutConnections();
  for (const wall of [near, far]) assert.equal((await wall.take("state")).state.rotation, 90);
  await obey(ann, far, "setFit", { fit: "cover" });
  await obey(through(other, ann), near, "setFit", { fit: "cover" });
  assert.deepEqual([near.closeCode, far.closeCode], [null, null]);
});

test("a process killed mid-command loses no ack and leaves nothing pending or online", async () => {
  const ann = await t.make.account();
  const [returning, lost] = [await pairWall(other, ann), await pairWall(other, ann)];
  await obey(through(other, ann), returning, "setRotation", { rotation: 180 });
  returning.skip();
  returning.acks = false;
  const answers = [command(ann, returning, "setFit", { fit: "fill" })];
  await returning.take("command");
  answers.push(command(ann, returning, "setFit", { fit: "cover" }));
  const [sent, queued] = await Promise.all(answers);
  await other.stop("SIGKILL");

  const back = await connectWall(t, returning.device);
  assert.deepEqual([back.state.rotation, back.state.fit], [180, "contain"]);
  await t.clock.jump(NODE_SILENCE_MS);
  assert.equal(await endOf(ann, sent.body.id), "failed");
  assert.equal(await endOf(ann, queued.body.id), "expired");
  await statusIs(ann, lost, "offline");
  await statusIs(ann, back, "online");
  assert.deepEqual(commandsSentTo(back), []);
});

test("what happens while the database is away is put right when it returns", async () => {
  const ann = await t.make.account();
  const [wall, leaving] = [await pairWall(t, ann, { acks: false }), await pairWall(t, ann)];
  const answer = command(ann, wall, "setFit", { fit: "fill" });
  const { id } = await wall.take("command");

  await allowConnections(false);
  await cutConnections();
  wall.send({ type: "ack", id, ok: true });
  wall.send({ type: "status", status: "playing", nowPlaying: null });
  leaving.socket.terminate();
  assert.equal((await answer).body.state, "sent");
  const newcomer = await openSocket(t, "/devices/socket");
  newcomer.send({ type: "hello", protocol: 1, token: leaving.device.token });
  assert.notEqual(await newcomer.closed(), CLOSE.unknownToken);
  await t.server.settled();

  await allowConnections(true);
  await t.clock.jump(COMMAND_TIMEOUT_MS + BEAT_MS);
  assert.equal(await endOf(ann, id), "failed");
  await wall.stateWhere(({ fit }) => fit === "contain");
  await statusIs(ann, wall, "playing");
  await statusIs(ann, leaving, "offline");
  assert.equal(outcome(await ann.api.patch(wall.path, { name: "Back" })), "200");
  await wall.stateWhere(({ name }) => name === "Back");
  assert.equal(commandsSentTo(wall).length, 1);
});

test("a process that was given up for dead shows its screens as online again", async () => {
  const ann = await t.make.account();
  const wall = await pairWall(t, ann);
  await t.server.settled();
  await retireNodes(t.db, t.clock.now());
  await t.clock.jump(BEAT_MS);
  await statusIs(ann, wall, "online");
});
