import { setImmediate as letOthersRun } from "node:timers/promises";
import { foldText } from "../../core/searchText.js";
import { cityById } from "./cities.js";
import { cityAt, decodeLine, scanGazetteer } from "./gazetteer.js";

const CITIES_PER_TURN = 100;
const CANDIDATES = 50;
// How many times larger a city must be to outrank one that matches in this way.
const WEIGHTS = { wholeName: 500, firstWord: 5, laterWord: 1, ownName: 20 };

let index;

// Built at the first search, in slices short enough not to hold up commands.
async function buildIndex() {
  const entries = [];
  for (const { line, offset, population } of scanGazetteer()) {
    const { names, isCity } = decodeLine(line);
    if (!isCity) continue;
    const folded = new Set(foldText(names.join("|")).split("|"));
    entries.push({ offset, population, names: ["", ...folded, ""].join("|") });
    if (entries.length % CITIES_PER_TURN === 0) await letOthersRun();
  }
  return entries;
}

function weightOf(names, text, wholeName) {
  if (!names.includes(text)) return 0;
  const own = names.startsWith(`|${text}`) ? WEIGHTS.ownName : 1;
  if (names.includes(`|${text}|`)) return WEIGHTS.wholeName * own;
  if (wholeName) return 0;
  if (names.includes(`|${text}`)) return WEIGHTS.firstWord * own;
  return names.includes(` ${text}`) ? WEIGHTS.laterWord : 0;
}

/** Cities by any of their names in any script, best first. "Paris, TX" and "Paris, US" narrow. */
export async function searchCities(query, { limit = 20, wholeName = false } = {}) {
  const [text, qualifier = ""] = query.replaceAll("|", " ").split(",").map(foldText);
  if (text === "") return [];
  index ??= buildIndex();

  const matches = [];
  for (const { offset, population, names } of await index) {
    const weight = weightOf(names, text, wholeName);
    if (weight > 0) matches.push({ offset, score: weight * population });
  }
  matches.sort((a, b) => b.score - a.score);

  const code = qualifier.toUpperCase();
  const cities = matches.slice(0, CANDIDATES).map(({ offset }) => cityAt(offset));
  const narrowed = cities.filter(
    (city) => city.country === code || city.name.endsWith(`, ${code}`),
  );
  return (narrowed.length > 0 ? narrowed : cities).slice(0, limit);
}

/** The city with this id or exactly this name, or null. */
export async function findCity(idOrName) {
  if (/^\d+$/.test(idOrName)) return cityById(idOrName);
  const [city = null] = await searchCities(idOrName, { limit: 1, wholeName: true });
  return city;
}
