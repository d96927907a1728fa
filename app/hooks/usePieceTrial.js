import { useState } from "react";
import { MINUTE } from "../../core/clock.js";
import { hourAt } from "../../core/pieces/light.js";
import { usePieceInputs } from "./usePieceInputs";

const UNTRIED = { minute: null, condition: null };
const TYPICAL = {
  clear: { condition: "clear", tempC: 24, windMs: 2 },
  cloud: { condition: "cloud", tempC: 16, windMs: 5 },
  rain: { condition: "rain", tempC: 12, windMs: 4 },
  snow: { condition: "snow", tempC: -3, windMs: 2 },
  fog: { condition: "fog", tempC: 7, windMs: 1 },
  storm: { condition: "storm", tempC: 18, windMs: 15 },
};

/** The live inputs, with any time of day or condition that is being tried in their place. */
export function usePieceTrial() {
  const live = usePieceInputs();
  const [tried, setTried] = useState(UNTRIED);
  const liveMinute = Math.round(hourAt(live.at, live.place) * 60);
  const minute = tried.minute ?? liveMinute;

  return {
    tried,
    minute,
    inputs: {
      ...live,
      at: live.at + (minute - liveMinute) * MINUTE,
      weather: TYPICAL[tried.condition] ?? live.weather,
      byHand: tried !== UNTRIED,
    },
    tryMinute: (next) => setTried((last) => ({ ...last, minute: next })),
    tryCondition: (condition) => setTried((last) => ({ ...last, condition })),
    returnToNow: () => setTried({ ...UNTRIED }),
  };
}
