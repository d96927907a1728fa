import assert from "node:assert/strict";
import { readFile, readdir } from "node:fs/promises";
import { join } from "node:path";

// Reads the source maps that `expo export --source-maps` leaves in dist/.
for (const platform of ["ios", "android"]) {
  const folder = join(import.meta.dirname, "../dist/_expo/static/js", platform);
  const map = (await readdir(folder)).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(await readFile(join(folder, map), "utf8"));

  assert(sources.includes("/app/App.jsx"), `The ${platform} bundle does not hold the app.`);
  const strays = sources.filter((source) => /^\/(dev|test|bench|server|display|os)\//.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds code that must not ship.`);
  console.log(`${platform}: ${sources.length} modules, none from outside the app`);
}
