import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, SECOND } from "../../core/clock.js";
import { BLANK_STATE } from "../../core/programme.js";
import { TEST_START, createTestClock } from "../../test/clock.js";
import { createDirector } from "./director.js";
import { storingOrder } from "./storingOrder.js";

const film = (id) => [id, { id, type: "video", durationMs: 20 * SECOND }];
const playlist = (id, artworkIds) => [id, { id, artworkIds, stayMinutes: null }];
const daily = { targetType: "player", weekdays: [0, 1, 2, 3, 4, 5, 6], tz: "UTC" };

const STATE = {
  ...BLANK_STATE,
  access: { accessCheckedAt: TEST_START, viewingAccessUntil: TEST_START + DAY },
  artworks: Object.fromEntries(["asked", "night", "noon", "shown", "b", "a"].map(film)),
  playlists: Object.fromEntries([
    playlist("sent", ["a", "b"]),
    ...["shown", "noon", "night"].map((id) => playlist(id, [id])),
  ]),
  schedules: [
    { ...daily, id: "late", playlistId: "night", start: "20:00", end: "21:00" },
    { ...daily, id: "soon", playlistId: "noon", start: "12:00", end: "13:00" },
  ],
  content: { playlistId: "sent", anchor: TEST_START },
};
const EXHIBITING = { ...STATE, admin: { offlineExhibition: true, offlinePlaylistId: "shown" } };

function dueAt(seconds, { state = STATE, unreachableSince = null, holds = () => true } = {}) {
  const time = createTestClock(TEST_START + seconds * SECOND);
  return createDirector({ time, library: { holds } })(state, { unreachableSince });
}

test("cues the next work a few seconds ahead, at its first frame", () => {
  assert.equal(dueAt(5).upcoming, null);
  const { cue, upcoming, changesInMs } = dueAt(15);
  assert.deepEqual([cue.artwork.id, cue.positionMs(), changesInMs], ["a", 15_000, 5000]);
  assert.deepEqual([upcoming.artwork.id, upcoming.positionMs()], ["b", 0]);
});

test("skips works that are not stored, once an outage is more than a restart", () => {
  const holds = ({ id }) => id === "a";
  const idWhenLostAt = (seconds) =>
    dueAt(25, { holds, unreachableSince: TEST_START + seconds * SECOND }).cue.artwork.id;
  assert.deepEqual([idWhenLostAt(23), idWhenLostAt(5)], ["b", "a"]);
});

test("keeps to what it was streaming when nothing is stored", () => {
  assert.equal(dueAt(25, { holds: () => false, unreachableSince: 0 }).cue.artwork.id, "b");
});

test("cues the exhibition only while the server is out of reach", () => {
  assert.equal(dueAt(0, { state: EXHIBITING, unreachableSince: 0 }).cue.artwork.id, "shown");
  assert.equal(dueAt(0, { state: EXHIBITING }).cue.artwork.id, "a");
});

test("stores the exhibition, then what is on, what is next, other schedules and the rest", () => {
  assert.deepEqual(
    storingOrder(EXHIBITING, TEST_START).map(({ id }) => id),
    ["shown", "a", "b", "noon", "night", "asked"],
  );
});

test("a disabled exhibition has no storage priority", () => {
  const state = { ...EXHIBITING, admin: { ...EXHIBITING.admin, offlineExhibition: false } };
  assert.equal(storingOrder(state, TEST_START)[0].id, "a");
});
