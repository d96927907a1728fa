import { z } from "zod";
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
      query: z.object({ q: z.string().max(200).default("") }),
      response: pageOf(cityRecord),
    },
    async ({ query }) => ({ items: await searchCities(query.q), next: null }),
  );
}
