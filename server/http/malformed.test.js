import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { after, test } from "node:test";
import fc from "fast-check";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { everyRoute } from "../../test/server/routeTable.js";
import { makeVenues } from "../../test/server/venues.js";

const t = await startTestServer();
after(() => t.close());

const [venue] = await makeVenues(t, 1);
const { api } = venue.account;
const expendable = await t.make.account();

const CALLS = everyRoute(venue).map((call) => ({
  ...call,
  token: call.callers.join() === "device" ? venue.wall.device.token : venue.account.token,
  schemas: t.server.routes.find(({ method, path }) => `${method} ${path}` === call.route),
  ...(call.route === "DELETE /me" && { token: expendable.token }),
}));
const routesWith = (part) => CALLS.filter((call) => call.schemas[part]).map(({ route }) => route);
const callOf = (route) => CALLS.find((call) => call.route === route);

const AWKWARD = [
  ...[null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], [[]], {}, { toString: 1 }],
  ...["", " ", "a\u0000b", "\ud800", "%", "\\", "'", '"}', "__proto__", "é".repeat(500)],
  ...["0000-00-00", "0000-01-01", "9999-12-31", "0000-01", "24:01", "Mars/Olympus", "1e999"],
  "00000000-0000-0000-0000-000000000000",
];
const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }) },
);

function placesIn(value, path = []) {
  const children = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => placesIn(child, [...path, key]))];
}

function replaced(value, [key, ...deeper], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaced(value[key], deeper, replacement),
  });
}

async function assertOrderly({ token, method, url, body }) {
  const answer = await t.as(token).request(method, url, body);
  assert.notEqual(answer.status, 500, `${method} ${url} ${JSON.stringify(body)}`);
  if (answer.status < 400) return;
  assert.match(answer.body.error.code, /^[a-z_]+$/);
  assert.doesNotMatch(answer.body.error.message, /\n\s+at |node_modules|\.js\b/);
  // A lock would hide the route from the rest of the test.
  if (answer.status === 429) await t.db.query("DELETE FROM rate_limits; DELETE FROM lockouts");
}

async function postRaw(body, headers) {
  const response = await fetch(`${t.url}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body,
  });
  return outcome({ status: response.status, body: await response.json() });
}

test("a good body with any part replaced by anything gets an orderly answer", async () => {
  const route = fc.constantFrom(...routesWith("body"));
  await fc.assert(
    fc.asyncProperty(route, fc.nat(), anyValue, (name, choice, value) => {
      const call = callOf(name);
      const optional = Object.keys(call.schemas.body.shape ?? {}).map((key) => [key]);
      const places = [...placesIn(call.body), ...optional];
      const body = replaced(call.body, places[choice % places.length], value);
      return assertOrderly({ ...call, body });
    }),
    { seed: 10, numRuns: 500 },
  );
});

test("any value in any query parameter, or inside a cursor, gets an orderly answer", async () => {
  const route = fc.constantFrom(...routesWith("query"));
  await fc.assert(
    fc.asyncProperty(
      route,
      fc.nat(),
      fc.oneof(anyValue, fc.tuple(anyValue, anyValue)),
      (name, choice, value) => {
        const call = callOf(name);
        const keys = Object.keys(call.schemas.query.shape);
        const key = keys[choice % keys.length];
        const json = JSON.stringify(value);
        const url = new URL(call.url, t.url);
        if (key === "cursor") url.searchParams.set(key, Buffer.from(json).toString("base64url"));
        else url.searchParams.set(key, typeof value === "string" ? value : json);
        return assertOrderly({ ...call, url });
      },
    ),
    { seed: 10, numRuns: 300 },
  );
});

test("a path parameter that is no id is refused on every route", async () => {
  for (const { route, token } of CALLS.filter((call) => call.route.includes(":"))) {
    const [method, pattern] = route.split(" ");
    const withParameter = (text) => t.as(token).request(method, pattern.replace(/:\w+/g, text));
    assert.equal(outcome(await withParameter("%00'")), "404 not_found", route);
    assert.equal(outcome(await withParameter("%E0%A4")), "400 invalid_input", route);
  }
});

test("a body that is not JSON is refused", async () => {
  for (const body of ["{", "null", "\u0000", "[".repeat(40_000) + "]".repeat(40_000)]) {
    assert.equal(await postRaw(body), "400 invalid_input");
  }
  const mislabelled = [
    { "Content-Encoding": "gzip" },
    { "Content-Encoding": "morse" },
    { "Content-Type": "application/json; charset=ebcdic" },
  ];
  for (const headers of mislabelled)
    assert.equal(await postRaw("{}", headers), "400 invalid_input");
});

test("an edit sent without the JSON content type is not taken for an empty one", async () => {
  const answer = await api.patch("/me", { displayName: "Plain" }, { "Content-Type": "text/plain" });
  assert.equal(answer.body.displayName, "Plain");
});

test("a body past the limit is refused before it has been sent", async () => {
  assert.equal(await postRaw(JSON.stringify({ email: "x".repeat(200_000) })), "413 too_large");

  const headers = { "Content-Type": "application/json", "Content-Length": 5e9 };
  const upload = request(`${t.url}/auth/login`, { method: "POST", headers });
  upload.flushHeaders();
  const [response] = await once(upload, "response");
  upload.destroy();
  assert.equal(response.statusCode, 413);
});
