import { useEffect } from "react";
import { useStore } from "zustand";
import { MINUTE, SECOND } from "../../core/clock.js";
import { usableSample } from "../../core/weather.js";
import { useServices } from "../context/ServicesContext";
import { reportKey } from "../stores/weather";
import { placeOf } from "../stores/whereabouts";
import { useInSight } from "./useInSight";
import { useNow } from "./useNow";

/**
 * What a piece is drawn from, to the minute: here, or at a screen's `place`. `awaited` means that
 * the weather has been asked for and is on its way.
 */
export function usePieceInputs({ place: elsewhere } = {}) {
  const { weather } = useServices();
  const inSight = useInSight();
  const now = useNow(inSight ? 2 * SECOND : null);
  const here = useStore(weather.whereabouts.store, placeOf);
  const place = elsewhere === undefined ? here : elsewhere;
  const key = place && reportKey(place);
  const sample = useStore(weather.store, ({ reports }) => reports[key]?.sample);
  const awaited = useStore(weather.store, (state) => state.awaited.includes(key));

  useEffect(() => {
    if (inSight) return weather.watch(place);
  }, [weather, place, inSight]);

  return { at: now - (now % MINUTE), place, weather: usableSample(sample, now), awaited };
}
