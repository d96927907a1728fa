import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE, SECOND } from "../../core/clock.js";
import { registerDevice } from "../screens/walls.js";
import { openPhone } from "./harness/phone.js";
import { setScene } from "./harness/scene.js";
import { sessionOf } from "./harness/session.js";
import { browserFilming, countSightings } from "./screens/camera.js";
import { listed, row } from "./screens/helpers.js";
import { clip } from "./wall/clips.js";
import { openWall } from "./wall/openWall.js";

const { server, browser, phoneOf } = await setScene();
const ember = await server.make.artwork({ title: "Ember", ...clip("red") });

async function enter(phone, code) {
  await phone.field("Connection code").fill(code);
  await phone.tap("Pair");
}

test("acceptance 4: manual pairing", async (t) => {
  const wall = await openWall(browser, server.url);
  t.after(wall.close);
  const phone = await phoneOf(await server.make.account(), { path: "/screens" });
  await phone.see("Put art on your wall");
  await phone.tap("Add screen");

  const code = (await wall.code()).toLowerCase();
  await enter(phone, `${code.slice(0, 4)}-${code.slice(4)}`);
  await phone.field("Name").fill("Hall");
  await phone.tap("Done");
  await phone.heading("Hall").waitFor();
  await wall.showsHoldingPicture();

  await phone.tap("Back");
  await row(phone, "Hall Online").waitFor();
});

test("a QR code seen 30 times makes one request, and art is two taps away", async (t) => {
  const wall = await openWall(browser, server.url, { viewport: { width: 960, height: 540 } });
  t.after(wall.close);
  const filming = await browserFilming(
    t,
    await wall.page.locator(".qr").screenshot({ animations: "disabled" }),
  );
  const requests = [];
  const phone = await openPhone(filming, {
    apiUrl: server.url,
    session: await sessionOf(await server.make.account()),
    path: "/pair",
    permissions: ["camera"],
    reducedMotion: "reduce",
    async prepare(page) {
      await page.clock.install();
      await page.addInitScript(countSightings);
      await page.route("**/pairing", (route) => void requests.push(route));
    },
  });

  while ((await phone.page.evaluate(() => window.sightings)) <= 30) {
    const before = await phone.page.evaluate(() => window.sightings);
    if (before > 0) await phone.page.clock.fastForward(SECOND);
    await phone.page.waitForFunction((count) => window.sightings > count, before);
  }
  assert.equal(requests.length, 1);
  await requests[0].continue();

  await phone.tap("Done");
  await row(phone, "Ember").click();
  await wall.plays(ember);
  assert.equal(requests.length, 1);
  assert.deepEqual(phone.errors, []);
});

test("with the camera denied only the code is offered, and 0 and 1 pass for O and I", async () => {
  const account = await server.make.account();
  let device = await registerDevice(server);
  while (!/O.*I|I.*O/.test(device.code)) device = await registerDevice(server);

  // Granting one permission denies the rest.
  const phone = await phoneOf(account, { path: "/pair", permissions: ["notifications"] });
  await enter(phone, "K7RM");
  await phone.see("Enter the 8 letters and digits shown on the screen");
  assert.equal(await phone.button("Scan the QR code").count(), 0);
  assert.equal(await phone.page.locator("video").count(), 0);

  const typed = device.code.replaceAll("O", "0").replaceAll("I", "1");
  await enter(phone, ` ${typed.slice(0, 4)} ${typed.slice(4)} `);
  await phone.heading("Name this screen").waitFor();
});

test("a pairing link fills in its code and waits for a tap", async () => {
  const account = await server.make.account();
  const { code } = await registerDevice(server);
  const phone = await phoneOf(account, { path: `/pair?code=${code}` });
  assert.equal((await phone.field("Connection code").inputValue()).replace(" ", ""), code);
  assert.deepEqual(await listed(account, "/players"), []);

  await phone.tap("Pair");
  await phone.radio("Lobby").click();
  await phone.tap("Done");
  await phone.heading("Lobby").waitFor();
});

test("acceptance 5: expired code", async () => {
  const account = await server.make.account();
  const { code } = await registerDevice(server);
  await server.clock.jump(11 * MINUTE);

  const phone = await phoneOf(account, { path: "/pair" });
  await enter(phone, code);
  await phone.see("Code expired");
  assert.deepEqual(await listed(account, "/players"), []);
});

test("another account's screen is refused, and five refusals lock entry", async () => {
  const { code } = await registerDevice(server);
  await (await server.make.account()).api.post("/pairing", { code });

  const phone = await phoneOf(await server.make.account(), { path: "/pair" });
  await enter(phone, code);
  await phone.see("This screen belongs to another account");
  for (const letter of "ABC") {
    await enter(phone, letter.repeat(8));
    await phone.see(/^No screen shows this code/);
  }
  await enter(phone, "DDDDDDDD");
  await phone.see("Too many wrong codes");

  await phone.page.reload();
  assert.ok(await row(phone, "Try again in [45]:").isDisabled());
  assert.ok(await phone.field("Connection code").isDisabled());
});

test("acceptance 11: offline block", async () => {
  const phone = await phoneOf(await server.make.account(), {
    path: "/screens",
    permissions: ["camera"],
  });
  await phone.see("Put art on your wall");
  await phone.airplaneMode(true);
  await phone.tap("Add screen");

  await phone.see("Internet needed to pair");
  assert.ok(await phone.field("Connection code").isDisabled());
  assert.ok(await phone.button("Scan the QR code").isDisabled());
  assert.ok(await phone.button("Pair").isDisabled());

  await phone.airplaneMode(false);
  await phone.field("Connection code").fill("K7RM");
});
