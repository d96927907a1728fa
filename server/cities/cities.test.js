import assert from "node:assert/strict";
import { test } from "node:test";
import { cityById, largestCityIn } from "./cities.js";
import { findCity, searchCities } from "./search.js";

test("a city is found by any of its names, with or without accents", async () => {
  const expected = {
    Seoul: ["seoul", "서울", "ソウル", "Сеул"],
    Munich: ["Munchen", "MÜNCHEN", "muenchen"],
    "São Paulo": ["São Paulo", "sao paulo", "sao pau"],
    London: ["lon"],
    Paris: ["paris", "Paris, France"],
    "Paris, TX": ["paris, tx", "Paris, US"],
  };
  for (const [name, queries] of Object.entries(expected)) {
    for (const query of queries) assert.equal((await searchCities(query))[0].name, name, query);
  }
});

test("nothing is found for nothing, and a name must be whole to stand for a city", async () => {
  for (const query of ["", " ,", "|", "zzzzzz"]) assert.deepEqual(await searchCities(query), []);
  assert.equal(await findCity("Münch"), null);
});

test("an id leads back to the city that search found", async () => {
  const [seoul] = await searchCities("서울");
  const place = { lat: 37.566, lon: 126.9784, tz: "Asia/Seoul" };
  assert.deepEqual(seoul, { id: "1835848", name: "Seoul", country: "KR", ...place });
  assert.deepEqual(cityById(seoul.id), seoul);
  for (const unknown of [null, "1", "Seoul"]) assert.equal(cityById(unknown), null);
});

test("a time zone gives its largest city, also under an older name", () => {
  assert.equal(largestCityIn("Europe/Lisbon").name, "Lisbon");
  assert.equal(largestCityIn("Asia/Kolkata").name, "Mumbai");
  assert.equal(largestCityIn("Asia/Calcutta").name, "Mumbai");
  for (const zone of ["UTC", "Etc/GMT+5", "Mars/Olympus", null]) {
    assert.equal(largestCityIn(zone), null, zone);
  }
});
