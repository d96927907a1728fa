import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { setScene } from "./harness/scene.js";

const { server, phoneOf } = await setScene();

async function startReceiver(t) {
  const receiver = createServer(async (request, response) => {
    const envelope = await text(request);
    response.writeHead(200, { "access-control-allow-origin": "*" }).end();
    if (envelope.includes('"type":"event"')) receiver.emit("report", envelope);
  }).listen(0, "127.0.0.1");
  await once(receiver, "listening");
  t.after(() => receiver.close().closeAllConnections());
  return receiver;
}

test("a crash is reported with the user id and nothing private, and shows a way back", async (t) => {
  const receiver = await startReceiver(t);
  const account = await server.make.account();
  const work = await server.make.artwork({ title: "Silk" });
  const { url: signedLink } = (await account.api.get(`/artworks/${work.id}/media`)).body;
  const phone = await phoneOf(account, {
    path: "/invite?token=an-invitation",
    reducedMotion: "reduce",
    prepare: (page) =>
      page.addInitScript(
        (dsn) => (globalThis.ORIEL_SENTRY_DSN = dsn),
        `http://key@127.0.0.1:${receiver.address().port}/1`,
      ),
  });
  await phone.see("This link has expired or was already used");

  const careless = `Failed for ${account.email} with ${account.token} at ${signedLink} near 37.6, 127.1`;
  const [[envelope]] = await Promise.all([
    once(receiver, "report"),
    phone.page.evaluate((message) => reportError(new Error(message)), careless),
  ]);
  const report = JSON.parse(envelope.split("\n").at(-1));
  assert.deepEqual(report.user, { id: account.id });
  assert.equal(
    report.exception.values[0].value,
    "Failed for [removed] with [removed] at [removed] near [removed], [removed]",
  );
  for (const secret of [
    account.email,
    account.token,
    "an-invitation",
    new URL(signedLink).search,
  ]) {
    assert.ok(!envelope.includes(secret), `The report holds ${secret}`);
  }

  await phone.tap("Back");
  const malformed = {
    headers: {
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "*",
      "x-server-time": `${Date.now()}`,
    },
    json: { id: work.id, type: "video", title: {} },
  };
  await phone.page.route(`${server.url}/artworks/${work.id}`, (route) => route.fulfill(malformed));
  const [[crash]] = await Promise.all([once(receiver, "report"), phone.text("Silk").click()]);
  assert.ok(crash.includes(account.id));
  await phone.see("Something went wrong here");
  await phone.tap("Go back");
  await phone.heading("Discover").waitFor();
  phone.errors.length = 0;
});
