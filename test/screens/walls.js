// Displays that speak the protocol by hand, so that a test decides what they answer and when.
import assert from "node:assert/strict";
import { programmeAt } from "../../core/programme.js";
import { until, openSocket } from "./sockets.js";

export const TELEVISION = {
  model: "Test television",
  osType: "generic",
  osVersion: "1.0",
  capabilities: ["groups", "schedules", "offline", "rotation"],
};

export async function registerDevice(server, description) {
  const { status, body } = await server.api.post("/devices", { ...TELEVISION, ...description });
  assert.equal(status, 201);
  return body;
}

/** Connects a registered device. It acks each command while `acks` is true. */
export async function connectWall(server, device, { acks = true, ...hello } = {}) {
  const wall = Object.assign(await openSocket(server, "/devices/socket"), {
    device,
    acks,
    state: null,
    stateWhere: (matches) => until(() => wall.state && matches(wall.state) && wall.state),
    programme: () => programmeAt(wall.state, server.clock.now()),

    /** Resolves once the server has read all that was sent before. */
    async flush() {
      wall.send({ type: "ping" });
      await wall.take("pong");
    },
  });
  wall.socket.on("message", () => {
    const { type, id, state } = wall.messages.at(-1);
    if (state) wall.state = state;
    if (state?.playerId)
      Object.assign(wall, { id: state.playerId, path: `/players/${state.playerId}` });
    if (type === "command" && wall.acks) wall.send({ type: "ack", id, ok: true });
  });
  wall.send({ type: "hello", protocol: 1, token: device.token, ...hello });
  await wall.take("state");
  return wall;
}

/** A connected display that the account has paired. `path` is its Player's route. */
export async function pairWall(server, account, { name, acks, tz, ...description } = {}) {
  const wall = await connectWall(server, await registerDevice(server, description), { acks, tz });
  const { status } = await account.api.post("/pairing", { code: wall.device.code, name });
  assert.equal(status, 200);
  await wall.take("state", ({ state }) => state.playerId);
  return wall;
}

export const playerWhere = (account, wall, matches) =>
  until(async () => {
    const { status, body } = await account.api.get(wall.path);
    return status === 200 && matches(body) && body;
  });

export async function switchOff(account, wall) {
  wall.socket.terminate();
  await playerWhere(account, wall, ({ status }) => status === "offline");
}

/** `target` is a wall, or a group with its `path`. */
export const command = (account, target, kind, payload, more) =>
  account.api.post(`${target.path}/commands`, { kind, payload, ...more });

export async function makeGroup(account, walls, name = "Ground floor") {
  const playerIds = walls.map((wall) => wall.id);
  const { status, body } = await account.api.post("/groups", { name, playerIds });
  assert.equal(status, 201);
  return { ...body, path: `/groups/${body.id}` };
}

/** A playlist of works that last 20 seconds each, with those `works`. */
export async function makeProgramme(server, account, count = 3, fields = {}) {
  const works = [];
  while (works.length < count) works.push(await server.make.artwork());
  return { ...(await server.make.playlist(account, { works, ...fields })), works };
}
