import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import { createRunningClock } from "../../clock.js";
import { startTestServer } from "../../server/harness.js";
import { launchChromium } from "./chromium.js";
import { openPhone } from "./phone.js";
import { sessionOf } from "./session.js";

/** A server and a browser for one test file. Its phones close after each test, free of errors. */
export async function setScene({ keepPhones = false, ...serverOptions } = {}) {
  const [server, browser] = await Promise.all([
    startTestServer({ clock: createRunningClock(), ...serverOptions }),
    launchChromium(),
  ]);
  const phones = [];

  afterEach(async () => {
    const errors = phones.flatMap((phone) => phone.errors.splice(0));
    if (!keepPhones) await Promise.all(phones.splice(0).map((phone) => phone.close()));
    assert.deepEqual(errors, []);
  });
  after(() => browser.close().then(server.close));

  /** Without an account, the phone starts signed out. */
  async function phoneOf(account, options) {
    const session = account && (await sessionOf(account));
    phones.push(await openPhone(browser, { apiUrl: server.url, session, ...options }));
    return phones.at(-1);
  }
  return { server, browser, phoneOf };
}
