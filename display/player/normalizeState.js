import { BLANK_STATE } from "../../core/programme.js";
import { isTimeZone } from "../../core/scheduleZones.js";

/** Fills in missing fields, and drops schedules whose `tz` would make this browser's Intl throw. */
export function normalizeState(receivedState) {
  const state = { ...BLANK_STATE, ...receivedState };
  return { ...state, schedules: state.schedules.filter((entry) => isTimeZone(entry.tz)) };
}
