import { keepPreviousData } from "@tanstack/react-query";

/** `place` is a city, or a position that is already rounded. */
export const fetchWeather = (api, { id, lat, lon }) =>
  api.get("/weather", { params: id ? { city: id } : { lat, lon } });

export const citiesQuery = (api, q, language) => ({
  queryKey: ["cities", q, language],
  queryFn: async ({ signal }) =>
    (await api.get("/cities", { params: { q, language }, signal })).items,
  staleTime: Infinity,
  placeholderData: keepPreviousData,
});
