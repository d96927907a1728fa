import { isRefreshDue, usableSample } from "../../core/weather.js";

const followsWeather = (artwork) => artwork.inputs.includes("weather");

/** The latest sample for the screen's city, asked for at most every 15 minutes, restarts or not. */
export function createWeather({ api, memory, time }) {
  const recordFor = (place) => {
    const record = memory.get("weather");
    return place && record?.cityId === place.id ? record : null;
  };

  return {
    at: (place) => usableSample(recordFor(place)?.sample, time.now()),

    async refresh({ place, artworks }) {
      if (!place || !isRefreshDue(recordFor(place)?.askedAt, time.now())) return;
      if (!Object.values(artworks).some(followsWeather)) return;
      const asked = { ...recordFor(place), cityId: place.id, askedAt: time.now() };
      memory.set("weather", asked);
      const sample = await api.weather(place.id).catch(() => null);
      if (sample && memory.get("weather") === asked) memory.set("weather", { ...asked, sample });
    },
  };
}
