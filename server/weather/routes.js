import { z } from "zod";
import { CONDITIONS } from "../../core/weather.js";
import { cityById } from "../cities/cities.js";
import { findCity } from "../cities/search.js";
import { ApiError, found } from "../errors/index.js";
import { createWeatherCache } from "./cache.js";
import { pruneWeather } from "./queries.js";

const degrees = (limit) =>
  z.string().trim().min(1).pipe(z.coerce.number().min(-limit).max(limit)).optional();

const weatherRecord = z
  .object({
    lat: z.number(),
    lon: z.number(),
    tempC: z.number(),
    condition: z.enum(CONDITIONS),
    windMs: z.number(),
    observedAt: z.iso.datetime(),
  })
  .meta({ id: "WeatherSample" });

async function placeAskedFor({ query: { lat, lon, city }, device }) {
  // A screen's token is good for its own weather alone, whatever it asks for.
  if (device) return cityById(device.cityId);
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (city) return found(await findCity(city));
  throw new ApiError("invalid_input", { message: "Give lat and lon, or city." });
}

export function addWeather(server) {
  const sampleAt = createWeatherCache(server);
  server.onPrune((now) => pruneWeather(server.db, now));

  server.route(
    {
      method: "GET",
      path: "/weather",
      summary: "The weather at a position or city, or for a device at its screen's city",
      access: "accountOrDevice",
      query: z.object({
        lat: degrees(90),
        lon: degrees(180),
        city: z.string().trim().max(200).optional().describe("A city's id or name"),
      }),
      response: weatherRecord,
      errors: ["not_found", "rate_limited", "weather_unavailable"],
    },
    async (call) => {
      const place = await placeAskedFor(call);
      const sample = place && (await sampleAt(place, call.account?.id ?? call.device.playerId));
      if (!sample) throw new ApiError("weather_unavailable");
      return sample;
    },
  );
}
