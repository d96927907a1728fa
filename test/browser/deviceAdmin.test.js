import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { SECOND } from "../../core/clock.js";
import { createRunningClock } from "../clock.js";
import { createPublisher } from "../os/publisher.js";
import { startScriptedBox } from "../os/scriptedBox.js";
import { until } from "../screens/sockets.js";
import { outcome, startTestServer } from "../server/harness.js";
import { launchChromium } from "./harness/chromium.js";
import { openPhone } from "./harness/phone.js";
import { sessionOf } from "./harness/session.js";

const t = await startTestServer({ clock: createRunningClock() });
const owner = await t.make.account({ password: "north window" });
const works = [await t.make.artwork({ title: "Tide" }), await t.make.artwork({ title: "Ember" })];
const playlist = await t.make.playlist(owner, { name: "Evenings", works });
const operator = await createPublisher(t);
const box = await startScriptedBox(t, owner, { withDisplay: true, publicKey: operator.publicKey });
const screenPath = `/screens/${box.player.id}`;
const browser = await launchChromium();
const phone = await openPhone(browser, {
  apiUrl: t.url,
  session: await sessionOf(owner),
  path: screenPath,
  reducedMotion: "reduce",
});

afterEach(() => assert.deepEqual(phone.errors, []));
after(async () => {
  await Promise.all([browser.close(), box.stop()]);
  await t.close();
});

async function openScreenDetail() {
  if (await phone.heading("Device Admin").isVisible()) await phone.tap("Back");
}

async function openDeviceAdmin() {
  await openScreenDetail();
  await phone.tap(/^Device Admin/);
}

async function enter(pin, submit = "Unlock") {
  for (const digit of pin) await phone.tap(digit);
  await phone.tap(submit);
}

async function applyUpdate() {
  await phone.tap("Apply update");
  await until(async () => (await box.admin.read()).update?.phase === "restarting");
  await phone.page.getByRole("progressbar", { name: "Waiting for the picture" }).waitFor();
}

test("an update is found, applied with progress, and a rollback is explained", async () => {
  await phone.tap(/^Device Admin.*Up to date/);
  await phone.see("1.0.0");
  await operator.publish("1.1.0", { notes: "Softer fades." });
  await phone.tap("Check for updates");
  await phone.see("Softer fades.");

  box.shows = (version) => version === "1.0.0";
  await applyUpdate();
  await box.reported(({ update }) => update.phase === "failed");
  await phone.see("1.1.0 didn't start properly, so the screen went back to 1.0.0.");

  box.shows = () => true;
  await applyUpdate();
  await box.reported(({ update }) => update.phase === "done");
  await phone.see("Updated to 1.1.0");
});

test("with auto-recovery off a crash is shown, and turning it on recovers", async () => {
  await openDeviceAdmin();
  await phone.toggle(/^Auto-recovery/).click();
  await until(async () => !(await box.admin.read()).autoRecovery);
  await box.browser.crash();
  await phone.see("Turn on auto-recovery to restart it");

  await phone.toggle(/^Auto-recovery/).click();
  await box.reported(({ faults }) => faults[0].endedAt);
  await phone.see(/^Restarted, back in /);
});

test("a playlist is stored on request, and can then be the exhibition", async () => {
  await openDeviceAdmin();
  await phone.toggle(/^Offline exhibition/).click();
  await phone.see("Missing: Tide · Ember");
  assert.equal(await phone.radio(/Evenings/).count(), 0);

  await phone.tap("Store on screen");
  await phone.radio(/Evenings.*2 of 2 works stored/).click();
  await phone.button(/Evenings.*2 of 2 works stored/).waitFor();
  const { offlineExhibition, offlinePlaylistId } = await box.admin.read();
  assert.deepEqual([offlineExhibition, offlinePlaylistId], [true, playlist.id]);
});

test("a new PIN has to be entered twice alike", async () => {
  await openDeviceAdmin();
  await phone.tap(/^Set a PIN/);
  assert.equal(await phone.button("Continue").isDisabled(), true);
  await enter("2468", "Continue");
  await enter("2469", "Save");
  await phone.see("The two PINs were different. Start again.");
  await enter("2468", "Continue");
  await enter("2468", "Save");
  await phone.see("PIN saved");
  assert.equal(outcome(await box.admin.unlock("2468")), "200");
});

test("acceptance 9: admin PIN lockout", async () => {
  await box.admin.setPin("2468");
  await openDeviceAdmin();
  await enter("1111");
  await phone.see("Wrong PIN. 2 tries left.");
  await enter("2222");
  await phone.see("Wrong PIN. 1 try left.");
  const lastTry = t.clock.now();
  await enter("3333");
  await phone.see(/^Try again in \d+ seconds$/);
  const lockedFrom = Date.parse((await box.admin.read()).lockedUntil) - 60 * SECOND;
  assert.ok(lockedFrom >= lastTry && lockedFrom <= t.clock.now());

  await phone.open(screenPath);
  await openDeviceAdmin();
  await phone.see("Too many wrong tries");
  assert.equal(await phone.button("2").isDisabled(), true);
  assert.equal(outcome(await box.admin.unlock("2468")), "429 pin_locked");

  await t.clock.jump(60 * SECOND);
  await openDeviceAdmin();
  await enter("2468");
  await phone.see("Software");
});

test("a forgotten PIN is reset with the password, and a new one is offered", async () => {
  await openDeviceAdmin();
  await phone.tap("Forgot PIN?");
  await phone.field("Account password").fill("north window");
  await phone.tap("Reset PIN");
  await phone.see("Choose 4 to 8 digits");
  assert.equal((await box.admin.read()).pinSet, false);
  await phone.tap("Close");
  await phone.button(/^Set a PIN/).waitFor();
});

test("unpairing asks for the PIN", async () => {
  await box.admin.setPin("1357");
  await openScreenDetail();
  await phone.tap("More");
  await phone.tap(/^Unpair/);
  await enter("1357");
  await phone.tap(/^Unpair/);
  await until(async () => (await owner.api.get(`/players/${box.player.id}`)).status === 404);
});
