import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE, SECOND } from "../../core/clock.js";
import { createSimulatedFiles } from "../../dev/players/simulatedParts.js";
import { createTestClock } from "../../test/clock.js";
import { openLibrary } from "./library.js";

const video = (id, bytes = 10) => ({ id, type: "video", sha256: `sha of ${id}`, bytes });
const [a, b, c, d] = ["a", "b", "c", "d"].map((id) => video(id));

async function setUp({ capacityBytes, ...overrides } = {}) {
  const clock = createTestClock();
  const files = { ...createSimulatedFiles({ capacityBytes }), ...overrides };
  const server = { reachable: true, fetched: [] };
  const api = {
    async mediaLink(id) {
      if (!server.reachable) throw new Error("unreachable");
      server.fetched.push(id);
      return { url: id };
    },
  };
  const library = await openLibrary({ files, api, clock });
  return { clock, files, server, library, held: () => library.report().artworkIds };
}

test("stores works in the order given, once each, and counts a piece as stored", async () => {
  const { library, server } = await setUp();
  await library.want([b, a]);
  await library.want([a, b, { id: "piece", type: "realtime" }]);
  assert.deepEqual(server.fetched, ["b", "a"]);
  assert.deepEqual(library.report(), {
    artworkIds: ["a", "b", "piece"],
    current: null,
    full: false,
    usedBytes: 20,
  });
});

test("keeps a work that is no longer needed while there is room", async () => {
  const { library, server } = await setUp();
  for (const works of [[a], [], [b], [a]]) await library.want(works);
  assert.deepEqual(server.fetched, ["a", "b"]);
});

for (const [browser, overrides] of [
  ["tells its free space", {}],
  ["overstates its free space", { freeBytes: async () => 1e9 }],
]) {
  test(`drops the oldest unneeded work first, in a browser that ${browser}`, async () => {
    const { library } = await setUp({ capacityBytes: 30, ...overrides });
    await library.want([a, b, c]);
    await library.want([d, a]);
    assert.deepEqual([a, b, c, d].filter(library.holds), [a, c, d]);
    assert.equal(library.report().full, false);
  });
}

test("gives the room to what is needed soonest, and says that it is full", async () => {
  const { library, held } = await setUp({ capacityBytes: 20 });
  await library.want([a, b]);
  await library.want([c, a, b]);
  assert.deepEqual([held(), library.report().full], [["a", "c"], true]);

  await library.want([b, c, a]);
  assert.deepEqual(held(), ["b", "c"]);
  await library.want([b, a]);
  assert.deepEqual([held(), library.report().full], [["a", "b"], false]);
});

test("drops nothing that it needs for a work that could never fit", async () => {
  const { library, held } = await setUp({ capacityBytes: 20 });
  await library.want([a, b]);
  await library.want([video("huge", 50), a, b]);
  assert.deepEqual([held(), library.report().full], [["a", "b"], true]);
});

test("tries a failed download again by itself", async () => {
  const { library, server, clock, held } = await setUp();
  server.reachable = false;
  await library.want([a]);
  assert.deepEqual(held(), []);
  server.reachable = true;
  await clock.advance(5 * SECOND);
  assert.deepEqual(held(), ["a"]);
});

test("notices, while running, a file that has gone from the disk", async () => {
  const { library, files, server, clock } = await setUp();
  await library.want([a, b]);
  await files.remove(a);
  await clock.advance(10 * MINUTE);
  assert.deepEqual(server.fetched, ["a", "b", "a"]);
});

test("fetches a file that would not play again only if its bytes are wrong", async () => {
  const { library, server } = await setUp({ isIntact: async ({ sha256 }) => sha256 !== b.sha256 });
  await library.want([a, b]);
  await library.verify(a);
  await library.verify(b);
  assert.deepEqual(server.fetched, ["a", "b", "b"]);
});
