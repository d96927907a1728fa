import { z } from "zod";
import { SECOND } from "../../core/clock.js";
import { conditionOf } from "../../core/weather.js";

export const WEATHER_TIMEOUT_MS = 5 * SECOND;
const MAX_ANSWER_BYTES = 2 * 1024 * 1024;

// Some sources quote their numbers. The bounds keep out kelvins and markers such as -999.
const measure = (min, max) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(z.number().min(min).max(max));

const reading = z.object({
  tempC: measure(-95, 65),
  windMs: measure(0, 120),
  condition: z.unknown().transform(conditionOf).pipe(z.string()),
});

async function readJson(response) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_ANSWER_BYTES) throw new Error("its answer is over 2 MB");
    chunks.push(chunk);
  }
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  try {
    return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
  } catch {
    // The parser's own message quotes the answer, which may hold the position.
    throw new Error("its answer is not JSON");
  }
}

const valueAt = (json, path) => path.match(/[^.[\]]+/g).reduce((value, key) => value?.[key], json);

/** The operator's source: `read({ lat, lon })` gives `{ tempC, windMs, condition }` or rejects. */
export function createWeatherSource({ weatherUrl, weatherFields, timeoutMs = WEATHER_TIMEOUT_MS }) {
  const paths = { tempC: "tempC", windMs: "windMs", condition: "condition", ...weatherFields };

  return {
    async read({ lat, lon }) {
      const url = weatherUrl.replaceAll("{lat}", lat).replaceAll("{lon}", lon);
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch(
        (error) => {
          throw new Error(`it could not be reached (${error.cause?.code ?? error.name})`);
        },
      );
      const json = await readJson(response);

      const values = Object.entries(paths).map(([name, path]) => [name, valueAt(json, path)]);
      const { data, error } = reading.safeParse(Object.fromEntries(values));
      if (error) throw new Error(`it has no usable value at ${paths[error.issues[0].path[0]]}`);
      return data;
    },
  };
}
