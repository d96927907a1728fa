import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";

/** Returns `value` once it has been unchanged for `delayMs`, and `initialValue` before that. */
export function useDebounced(value, delayMs = 200, initialValue = value) {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => clock.after(delayMs, () => setDebouncedValue(value)), [clock, delayMs, value]);
  return debouncedValue;
}
