import { cityAt, idOf, scanGazetteer, zoneOf } from "./gazetteer.js";

const cities = new Map();
let atlas;

// Made at first use. It holds only where each city is in the file; one is read when asked for.
function loadAtlas() {
  const offsets = new Map();
  const largestByZone = new Map();
  for (const { line, offset, population } of scanGazetteer()) {
    const [id, zone] = [idOf(line), zoneOf(line)];
    offsets.set(id, offset);
    if (population > (largestByZone.get(zone)?.population ?? 0)) {
      largestByZone.set(zone, { id, population });
    }
  }
  return { offsets, largestByZone };
}

/** `{ id, name, country, lat, lon, tz }`, or null. */
export function cityById(id) {
  if (!id) return null;
  atlas ??= loadAtlas();
  const offset = atlas.offsets.get(Number(id));
  if (offset === undefined) return null;
  if (!cities.has(offset)) cities.set(offset, Object.freeze(cityAt(offset)));
  return cities.get(offset);
}

function canonicalZone(timeZone) {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

// Browsers still report old names, such as Asia/Calcutta for Asia/Kolkata.
function largestByAlias(tz) {
  const zone = canonicalZone(tz);
  if (zone === null) return undefined;
  atlas.largestByCanonicalZone ??= new Map(
    [...atlas.largestByZone].map(([name, largest]) => [canonicalZone(name), largest]),
  );
  return atlas.largestByCanonicalZone.get(zone);
}

/** Null for a zone without cities, such as UTC. */
export function largestCityIn(tz) {
  if (!tz || tz === "UTC") return null;
  atlas ??= loadAtlas();
  return cityById((atlas.largestByZone.get(tz) ?? largestByAlias(tz))?.id);
}
