import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, beforeEach, test } from "node:test";
import { pino } from "pino";
import { HOUR, MINUTE } from "../../core/clock.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { createWeatherSource } from "./source.js";

const RAIN = JSON.stringify({ now: { temp: 9.5, wind: "3" }, codes: [61] });
const weatherFields = { tempC: "now.temp", windMs: "now.wind", condition: "codes[0]" };

let asked;
let reply;
const source = createServer((request, response) => {
  asked.push(request.url);
  reply(response);
});
await once(source.listen(0, "127.0.0.1"), "listening");
const weatherUrl = `http://127.0.0.1:${source.address().port}/?y={lat}&x={lon}`;

const logged = [];
const weather = createWeatherSource({ weatherUrl, weatherFields });
const t = await startTestServer({ weather, log: pino({}, { write: (line) => logged.push(line) }) });
const account = await t.make.account();

after(async () => {
  source.close().closeAllConnections();
  await t.close();
});

beforeEach(async () => {
  asked = [];
  reply = (response) => response.end(RAIN);
  t.clock.jump(4 * HOUR);
  await t.server.settled();
});

const inMunich = (api = account.api) => api.get("/weather?lat=48.137&lon=11.575");

test("a sample comes from the operator's source, for the position rounded", async () => {
  const observedAt = new Date(t.clock.now()).toISOString();
  const expected = { lat: 48.1, lon: 11.6, tempC: 9.5, condition: "rain", windMs: 3, observedAt };
  assert.deepEqual((await inMunich()).body, expected);
  assert.deepEqual((await account.api.get("/weather?city=münchen")).body, expected);
  assert.deepEqual((await account.api.get("/weather?city=2867714")).body, expected);
  assert.deepEqual(asked, ["/?y=48.1&x=11.6"]);
});

test("the source is asked again after 15 minutes and not before, across a restart", async () => {
  await inMunich();
  await t.restart();
  t.clock.jump(15 * MINUTE - 1);
  await inMunich();
  assert.equal(asked.length, 1);
  t.clock.jump(1);
  await inMunich();
  assert.equal(asked.length, 2);
});

test("many callers on two servers cause one fetch, and all get its sample", async (context) => {
  const second = await startTestServer({ beside: t, weather });
  context.after(() => second.close());
  const clients = Array(10)
    .fill([account.api, second.as(account.token)])
    .flat();
  const answers = await Promise.all(clients.map((api) => inMunich(api)));
  assert.ok(answers.every(({ body }) => body.condition === "rain"));
  assert.equal(asked.length, 1);
});

const FAULTS = {
  "is down": (response) => response.destroy(),
  "answers an error": (response) => response.writeHead(500).end(RAIN),
  "answers invalid JSON": (response) => response.end("<p>48.1 11.6</p>"),
  "answers null": (response) => response.end("null"),
  "sends a null temperature": (response) => response.end(RAIN.replace("9.5", "null")),
  "sends an empty wind": (response) => response.end(RAIN.replace('"3"', '""')),
  "sends a null condition": (response) => response.end(RAIN.replace("61", "null")),
  "sends kelvins": (response) => response.end(RAIN.replace("9.5", "282.6")),
  "answers without end": (response) => response.write(" ".repeat(3_000_000)),
};

for (const [fault, faultyReply] of Object.entries(FAULTS)) {
  test(`a source that ${fault} yields no sample, and the log holds no position`, async () => {
    reply = faultyReply;
    assert.equal(outcome(await inMunich()), "503 weather_unavailable");
    const { msg } = JSON.parse(logged.pop());
    assert.match(msg, /gave no sample/);
    assert.doesNotMatch(msg, /48\.1|11\.6/);
  });
}

test("a slow source is given up on", async () => {
  reply = () => {};
  const impatient = createWeatherSource({ weatherUrl, timeoutMs: 20 });
  await assert.rejects(impatient.read({ lat: 0, lon: 0 }), /TimeoutError/);
});

test("while the source fails, the last sample serves for three hours", async () => {
  const { body: sample } = await inMunich();
  reply = FAULTS["is down"];
  t.clock.jump(3 * HOUR - 1);
  assert.deepEqual((await inMunich()).body, sample);

  asked = [];
  t.clock.jump(1);
  assert.equal(outcome(await inMunich()), "503 weather_unavailable");
  assert.deepEqual(asked, []);

  reply = (response) => response.end(RAIN);
  t.clock.jump(MINUTE);
  assert.equal(outcome(await inMunich()), "200");
});

test("a screen gets the weather of its own city, whatever it asks for", async () => {
  const screen = await t.make.screen(account);
  await account.api.patch(`/players/${screen.id}`, { cityId: "1835848" });
  assert.equal((await inMunich(screen.api)).body.lat, 37.6);
});

test("a place that is missing, impossible or unknown is refused without a fetch", async () => {
  for (const query of ["", "lat=1", "lat=&lon=", "lat=91&lon=0", "lat=x&lon=0"]) {
    assert.equal(outcome(await account.api.get(`/weather?${query}`)), "400 invalid_input", query);
  }
  assert.equal(outcome(await account.api.get("/weather?city=Atlantis Minor")), "404 not_found");
  assert.deepEqual(asked, []);
});

test("one account cannot spend the source's quota", async () => {
  const ask = (lon) => account.api.get(`/weather?lat=0&lon=${lon}`);
  await Promise.all(Array.from({ length: 100 }, (_, lon) => ask(lon)));
  assert.equal(outcome(await ask(150)), "429 rate_limited");
  assert.equal(outcome(await ask(7)), "200");
});

test("old positions are forgotten", async () => {
  assert.equal((await t.db.query("SELECT FROM weather")).rowCount, 0);
});
