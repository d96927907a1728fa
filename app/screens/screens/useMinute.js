import { useCallback, useSyncExternalStore } from "react";
import { MINUTE, SECOND } from "../../../core/clock.js";
import { useServices } from "../../context/ServicesContext";

/** The start of the present minute. Schedules change only then, and this follows within a second. */
export function useMinute() {
  const { clock, time } = useServices();
  const subscribe = useCallback((look) => clock.every(SECOND, look), [clock]);
  return useSyncExternalStore(subscribe, () => Math.floor(time.now() / MINUTE) * MINUTE);
}
