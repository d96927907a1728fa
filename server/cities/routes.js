import { z } from "zod";
import { LANGUAGES } from "../../core/languages.js";
import { pageOf } from "../http/paging.js";
import { searchCities } from "./search.js";

export const cityRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    country: z.string().describe("ISO 3166 code"),
    lat: z.number(),
    lon: z.number(),
    tz: z.string(),
  })
  .meta({ id: "City" });

export function addCities({ route }) {
  route(
    {
      method: "GET",
      path: "/cities",
      summary: "Search cities by name, in any script",
      access: "account",
      query: z.object({
        q: z.string().max(200).default(""),
        language: z.enum(LANGUAGES).optional(),
      }),
      response: pageOf(cityRecord.extend({ countryName: z.string() })),
    },
    async ({ account, query }) => {
      const regionNames = new Intl.DisplayNames(query.language ?? account.locale, {
        type: "region",
      });
      const cities = await searchCities(query.q);
      const items = cities.map((city) => ({ ...city, countryName: regionNames.of(city.country) }));
      return { items, next: null };
    },
  );
}
