import { createNoise3D } from "simplex-noise";
import { DAY, HOUR } from "../../core/clock.js";

const YEAR = 365.25 * DAY;
const SKIES = ["fog", "clear", "clear", "clear", "cloud", "cloud", "rain", "storm"];

const wave = (time, period, peakAt) => Math.cos((2 * Math.PI * (time - peakAt)) / period);
const toTenth = (value) => Math.round(value * 10) / 10;

/** Made-up but believable weather: it follows latitude, season and hour, and drifts over a day. */
export function createWeatherStandIn(clock) {
  const noise = createNoise3D();

  return {
    async read({ lat, lon }) {
      const now = clock.now();
      const unrest = (noise(lat / 5, lon / 5, now / DAY) + 1) / 2;
      const season = (lat / 4) * wave(now, YEAR, 200 * DAY);
      const daytime = 4 * wave(now + (lon / 15) * HOUR, DAY, 15 * HOUR);
      const tempC = toTenth(29 - Math.abs(lat) * 0.38 + season + daytime);
      const sky = SKIES[Math.floor(unrest * SKIES.length)];
      return {
        tempC,
        windMs: toTenth(0.5 + 16 * unrest ** 3),
        condition: sky === "rain" && tempC < 1 ? "snow" : sky,
      };
    },
  };
}
