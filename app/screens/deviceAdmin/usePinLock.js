import { useSyncExternalStore } from "react";
import { SECOND } from "../../../core/clock.js";
import { useServices } from "../../context/ServicesContext";

/** The whole seconds for which the server still refuses this screen's PIN. */
export function usePinLock({ lockedUntil }) {
  const { clock, time } = useServices();
  const end = lockedUntil ? Date.parse(lockedUntil) : 0;
  return useSyncExternalStore(
    (notify) => clock.every(SECOND / 4, notify),
    () => Math.max(0, Math.ceil((end - time.now()) / SECOND)),
  );
}
