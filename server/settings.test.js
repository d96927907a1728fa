import assert from "node:assert/strict";
import { test } from "node:test";
import { testEnvironment } from "../test/server/environment.js";
import { readSettings } from "./settings.js";

const base = testEnvironment({ databaseUrl: "postgres:///oriel", mediaDir: "media", port: 3000 });
const read = (changes) => readSettings({ ...base, ...changes });

test("every missing or wrong setting is named at once, and no value is repeated", () => {
  assert.throws(() => read({ SMTP_URL: "", MAIL_FROM: undefined, SIGNING_SECRET: "hunter2" }), {
    message:
      "Missing settings: SMTP_URL, MAIL_FROM. SIGNING_SECRET must have 32 characters or more.",
  });
});

test("plain http is accepted for loopback alone", () => {
  assert.equal(read({ PUBLIC_URL: "http://localhost:8080/" }).publicUrl, "http://localhost:8080");
  for (const PUBLIC_URL of [
    "http://art.example.com",
    "http://127.0.0.1.example.com",
    "example.com",
  ]) {
    assert.throws(() => read({ PUBLIC_URL }), /PUBLIC_URL must be an https address/);
  }
});

test("the studio is on this server unless it is placed elsewhere", () => {
  const PUBLIC_URL = "https://Art.Example.com/";
  const STUDIO_URL = "https://studio.example.com";
  assert.equal(read({ PUBLIC_URL }).studioUrl, "https://art.example.com/studio");
  assert.equal(read({ PUBLIC_URL, STUDIO_URL }).studioUrl, STUDIO_URL);
});

test("the weather source needs both placeholders, and its fields their names", () => {
  const WEATHER_URL = "https://weather.example.com/{lat},{lon}";
  const settings = read({ WEATHER_URL, WEATHER_FIELDS: "tempC=now.temp, condition = now.code" });
  assert.equal(settings.weatherUrl, WEATHER_URL);
  assert.deepEqual(settings.weatherFields, { tempC: "now.temp", condition: "now.code" });
  assert.throws(() => read({ WEATHER_URL: "https://example.com/{lat}" }), /\{lat\} and \{lon\}/);
  assert.throws(() => read({ WEATHER_FIELDS: "temp=now.temp" }), /WEATHER_FIELDS must look like/);
});

test("TRUST_PROXY=true trusts one proxy rather than every caller", () => {
  const trusted = (TRUST_PROXY) => read({ TRUST_PROXY }).trustProxy;
  assert.deepEqual(["", "true", "2", "10.0.0.0/8"].map(trusted), [0, 1, 2, "10.0.0.0/8"]);
});
