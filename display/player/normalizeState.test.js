import assert from "node:assert/strict";
import { test } from "node:test";
import { programmeAt } from "../../core/programme.js";
import { entry, MONDAY, pairedState } from "../../test/screens/states.js";
import { normalizeState } from "./normalizeState.js";

test("a schedule in a time zone that the browser lacks does not stop the others", () => {
  const schedules = [
    entry("player", "night", [1], "00:00", "24:00", "Europe/Atlantis"),
    entry("group", "day", [1], "00:00", "24:00", "UTC"),
  ];
  const state = normalizeState(pairedState({ schedules }));
  assert.equal(programmeAt(state, MONDAY).playlistId, "day");
});
