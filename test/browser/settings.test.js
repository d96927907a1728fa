import assert from "node:assert/strict";
import { test } from "node:test";
import { appStrings } from "../../locales/app.js";
import { setScene } from "./harness/scene.js";
import { openWall } from "./wall/openWall.js";

const { server, browser, phoneOf } = await setScene();
const PASSWORD = "a quiet window";
const NEW_PASSWORD = "a brighter window";

test("the language starts as the device's", async () => {
  const phone = await phoneOf(null, { locale: "zh-HK" });
  await phone.see(appStrings["zh-Hant"].auth.byInvitation);
});

async function selectKorean(account) {
  const phone = await phoneOf(account, { path: "/settings/language" });
  const saved = phone.page.waitForResponse((response) => response.request().method() === "PATCH");
  await phone.radio("한국어").click();
  await saved;
  return phone;
}

test("a selected language applies immediately and persists across a restart", async () => {
  const phone = await selectKorean(await server.make.account());
  await phone.heading(appStrings.ko.settings.language).waitFor();
  await phone.page.reload();
  await phone.heading(appStrings.ko.settings.language).waitFor();
});

test("a selected language is saved to the account", async () => {
  const account = await server.make.account();
  await selectKorean(account);
  assert.equal((await account.api.get("/me")).body.locale, "ko");
});

async function submitPasswordChange(account, currentPassword) {
  const phone = await phoneOf(account, { path: "/settings" });
  await phone.tap("Change password");
  await phone.field("Current password").fill(currentPassword);
  await phone.field("New password").fill(NEW_PASSWORD);
  await phone.tap("Save");
  return phone;
}

async function getLoginStatus({ email }, password) {
  return (await server.api.post("/auth/login", { email, password })).status;
}

test("a password change with the wrong current password is rejected", async () => {
  const account = await server.make.account({ password: PASSWORD });
  const phone = await submitPasswordChange(account, "a guess");
  await phone.see("Wrong password");
  assert.equal(await getLoginStatus(account, NEW_PASSWORD), 401);
});

test("a changed password signs in", async () => {
  const account = await server.make.account({ password: PASSWORD });
  const phone = await submitPasswordChange(account, PASSWORD);
  await phone.see("Password changed");
  assert.equal(await getLoginStatus(account, NEW_PASSWORD), 200);
});

test("deleting the account signs out and returns its screens to their codes", async () => {
  const account = await server.make.account({ password: PASSWORD });
  const wall = await openWall(browser, server.url);
  await wall.pair(account, "Hall");
  await wall.showsHoldingPicture();

  const phone = await phoneOf(account, { path: "/settings/delete-account" });
  await phone.field("Password").fill(PASSWORD);
  await phone.tap("Delete my account");
  await phone.see("Accounts are by invitation");
  assert.match(await wall.code(), /^[A-Z2-9]{8}$/);
  assert.equal(await getLoginStatus(account, PASSWORD), 401);
  await wall.close();
});
