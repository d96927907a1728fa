import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import fc from "fast-check";
import { CLOSE } from "../../core/protocol.js";
import { openSocket } from "../../test/screens/sockets.js";
import { command, pairWall, playerWhere } from "../../test/screens/walls.js";
import { startTestServer } from "../../test/server/harness.js";

const complaints = [];
const complain = (...parts) => complaints.push(parts);
const t = await startTestServer({ log: { info() {}, warn: complain, error: complain } });
const ann = await t.make.account();
after(() => t.close());

afterEach(async () => {
  await t.server.settled();
  assert.deepEqual(complaints.splice(0), []);
});

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 2027, numRuns });

const awkwardText = fc.constantFrom(
  "",
  "a\u0000b",
  "\ud800",
  '{"a",\\}',
  "'; --",
  "x".repeat(199) + "😀",
);
const junk = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(1e308, -1, [null]),
);
const mostly = (arbitrary) => fc.oneof({ arbitrary, weight: 3 }, junk);
const shaped = (fields) => fc.record(fields, { requiredKeys: Object.keys(fields).slice(0, 2) });

const storage = shaped({
  artworkIds: mostly(fc.array(fc.uuid(), { maxLength: 3 })),
  usedBytes: mostly(fc.double()),
  current: mostly(shaped({ artworkId: mostly(fc.uuid()), share: mostly(fc.constant(0.5)) })),
  other: junk,
});

const message = shaped({
  type: mostly(fc.constantFrom("status", "status", "ack", "ping", "hello", "constructor")),
  status: mostly(fc.constantFrom("playing", "error", "offline")),
  nowPlaying: mostly(fc.uuid()),
  storage: mostly(storage),
  id: junk,
  ok: mostly(fc.boolean()),
  sentAt: junk,
});

const frame = fc.oneof(
  { arbitrary: mostly(message).map((value) => JSON.stringify(value)), weight: 8 },
  fc.uint8Array(),
  fc.constantFrom("{", '{"__proto__":{"type":"ping"}}', "[".repeat(50_000) + "]".repeat(50_000)),
);

test("whatever a paired display sends, it stays connected and obeys", async () => {
  for (const frames of sample(fc.array(frame, { minLength: 100, maxLength: 100 }), 6)) {
    const wall = await pairWall(t, ann);
    for (const [index, data] of frames.entries()) {
      wall.socket.send(data);
      if (index % 5 === 0) await wall.flush();
    }
    wall.send({ type: "status", status: "paused", nowPlaying: null, unknownField: 1 });
    await playerWhere(ann, wall, ({ status }) => status === "paused");
    assert.equal((await command(ann, wall, "setFit", { fit: "cover" })).body.state, "acked");
  }
});

test("a hello with a right token connects whatever its other fields hold", async () => {
  const { device } = await pairWall(t, ann);
  const extras = fc.record({
    tz: junk,
    osVersion: junk,
    capabilities: fc.oneof(junk, fc.array(junk)),
  });
  for (const fields of sample(extras, 25)) {
    const peer = await openSocket(t, "/devices/socket");
    peer.send({ type: "hello", protocol: 1, token: device.token, ...fields });
    assert.equal((await peer.take("state")).state.pairing, null);
  }
});

test("without a right token neither socket learns anything", async () => {
  for (const path of ["/devices/socket", "/events"]) {
    for (const token of sample(junk, 25)) {
      const peer = await openSocket(t, path);
      peer.send({ type: "hello", protocol: 1, token });
      await peer.closed();
      assert.deepEqual(peer.messages, []);
    }
  }
});

test("a refusal is stored whatever it gives as its reason", async () => {
  const wall = await pairWall(t, ann, { acks: false });
  for (const error of sample(mostly(awkwardText), 20)) {
    const answer = command(ann, wall, "pause");
    wall.send({ type: "ack", id: (await wall.take("command")).id, ok: false, error });
    assert.equal((await answer).body.state, "failed");
  }
});

test("broken frames, an oversized message and a flood each end only that socket", async () => {
  const bystander = await pairWall(t, ann);
  const abuses = [
    [1007, ({ socket }) => socket.send(Buffer.from([0xc3, 0x28]), { binary: false })],
    [1009, ({ socket }) => socket.send("x".repeat(256 * 1024 + 1))],
    [CLOSE.flooding, (wall) => Array.from({ length: 301 }, () => wall.send({ type: "ping" }))],
  ];
  for (const [code, abuse] of abuses) {
    const wall = await pairWall(t, ann);
    abuse(wall);
    assert.equal(await wall.closed(), code);
    await playerWhere(ann, wall, ({ status }) => status === "offline");
  }
  assert.equal((await command(ann, bystander, "pause")).body.state, "acked");
});
