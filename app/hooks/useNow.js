import { useEffect, useState } from "react";
import { MINUTE, SECOND } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";

/** The corrected time, read again every `everyMs`. Null stops the ticking. */
export function useNow(everyMs = MINUTE) {
  const { time, clock } = useServices();
  const [now, setNow] = useState(time.now);

  useEffect(() => {
    if (everyMs === null) return;
    const catchUp = (shown) => (Math.abs(time.now() - shown) > SECOND ? time.now() : shown);
    const stops = [
      clock.after(0, () => setNow(catchUp)),
      clock.every(everyMs, () => setNow(time.now())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [clock, time, everyMs]);

  return now;
}
