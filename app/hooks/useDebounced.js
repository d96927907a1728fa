import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";

/** `value`, once it has rested for `ms`. */
export function useDebounced(value, ms = 200) {
  const { clock } = useServices();
  const [rested, setRested] = useState(value);
  useEffect(() => clock.after(ms, () => setRested(value)), [clock, ms, value]);
  return rested;
}
