/** A day of each kind, for trying a piece out. Never shown as a real sample. */
export const TYPICAL_WEATHER = {
  clear: { condition: "clear", tempC: 24, windMs: 2 },
  cloud: { condition: "cloud", tempC: 16, windMs: 5 },
  rain: { condition: "rain", tempC: 12, windMs: 4 },
  snow: { condition: "snow", tempC: -3, windMs: 2 },
  fog: { condition: "fog", tempC: 7, windMs: 1 },
  storm: { condition: "storm", tempC: 18, windMs: 15 },
};
