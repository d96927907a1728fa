import { useState } from "react";
import { MINUTE } from "../../core/clock.js";
import { hourAt } from "../../core/pieces/light.js";
import { TYPICAL_WEATHER } from "../../core/pieces/typicalWeather.js";
import { usePieceInputs } from "./usePieceInputs";

const UNTRIED = { minute: null, condition: null };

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
      weather: TYPICAL_WEATHER[tried.condition] ?? live.weather,
      byHand: tried !== UNTRIED,
    },
    tryMinute: (next) => setTried((last) => ({ ...last, minute: next })),
    tryCondition: (condition) => setTried((last) => ({ ...last, condition })),
    returnToNow: () => setTried({ ...UNTRIED }),
  };
}
