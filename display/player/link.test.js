import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE } from "../../core/clock.js";
import { createSimulatedStore } from "../../dev/players/simulatedParts.js";
import { startSimulatedPlayer } from "../../dev/players/startSimulatedPlayer.js";
import { createRunningClock } from "../../test/clock.js";
import { startTestServer } from "../../test/server/harness.js";

const server = await startTestServer({ clock: createRunningClock() });
after(() => server.close());

test("a screen opened twice gives way, and takes its place back after a minute", async (t) => {
  const owner = await server.make.account();
  const screen = { serverUrl: server.url, store: createSimulatedStore() };
  const clock = createRunningClock();
  const first = await startSimulatedPlayer({ ...screen, clock });
  t.after(first.stop);
  const { body: player } = await owner.api.post("/pairing", { code: await first.code() });

  const second = await startSimulatedPlayer(screen);
  t.after(second.stop);
  await first.until(({ connected }) => !connected);
  await owner.api.patch(`/players/${player.id}`, { name: "Hall" });
  await second.until(({ state }) => state.name === "Hall");
  assert.equal(first.view.connected, false);

  await second.stop();
  await clock.jump(MINUTE);
  const { state } = await first.until(({ connected }) => connected);
  assert.deepEqual([state.playerId, state.name], [player.id, "Hall"]);
});
