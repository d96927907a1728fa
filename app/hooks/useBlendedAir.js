import { useEffect, useState } from "react";
import { BLEND_MS, createAirBlend } from "../../core/pieces/air.js";
import { useServices } from "../context/ServicesContext";

// Each step draws the layers again, so a blend takes few of them.
const PACES = {
  slow: { ms: BLEND_MS, stepMs: 400 },
  quick: { ms: 600, stepMs: 75 },
  instant: { ms: 0, stepMs: 1 },
};

/** The weather as a piece should show it, easing toward each new sample at the given pace. */
export function useBlendedAir(weather, pace) {
  const { clock } = useServices();
  const [blend] = useState(() => createAirBlend(weather));
  const [air, setAir] = useState(() => blend.at(0));

  useEffect(() => {
    const { ms, stepMs } = PACES[pace];
    blend.aim(weather, clock.elapsed(), ms);
    const stop = clock.every(stepMs, () => {
      const elapsed = clock.elapsed();
      setAir(blend.at(elapsed));
      if (!blend.isChanging(elapsed)) stop();
    });
    return stop;
  }, [blend, clock, weather, pace]);

  return air;
}
