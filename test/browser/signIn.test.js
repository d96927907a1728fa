import assert from "node:assert/strict";
import { test } from "node:test";
import { setScene } from "./harness/scene.js";

const { server, phoneOf } = await setScene();
const PASSWORD = "a quiet window";
await server.make.artwork({ title: "Silk" });

async function tokenMailedTo(email) {
  await server.server.settled();
  const mail = server.mailbox.findLast(({ to }) => JSON.stringify(to).includes(email));
  return mail.text.match(/invite\?token=([\w-]+)/)[1];
}

async function signIn(phone, email, password) {
  await phone.field("Email").fill(email);
  await phone.field("Password").fill(password);
  await phone.tap("Sign in");
}

test("acceptance 1: invite sign-in", async () => {
  await server.admin("invite", "mina@example.com");
  const link = `/invite?token=${await tokenMailedTo("mina@example.com")}`;
  const phone = await phoneOf(null);
  await phone.see("Accounts are by invitation");
  assert.doesNotMatch(await phone.page.locator("body").innerText(), /sign up|register|create/i);

  await phone.open(link);
  await phone.field("New password").fill("short");
  await phone.tap("Set password");
  await phone.page.getByRole("alert").getByText("Use 8 to 200 characters").waitFor();
  await phone.field("New password").fill(PASSWORD);
  await phone.tap("Set password");
  await phone.heading("Discover").waitFor();
  await phone.see("Silk");

  await phone.open(link);
  await phone.see("This link has expired or was already used");
});

test("a wrong password keeps the form, and a forgotten one is replaced by mail", async () => {
  await server.make.account({ email: "name@example.com", password: PASSWORD });
  const phone = await phoneOf(null);
  await signIn(phone, " Name@Example.com ", "not the one");
  await phone.see("Wrong email address or password");

  await phone.tap("Forgot password");
  await phone.tap("Send link");
  await phone.see("Check your email");
  await phone.open(`/invite?token=${await tokenMailedTo("name@example.com")}`);
  await phone.field("New password").fill("a brighter window");
  await phone.tap("Set password");

  await phone.tab("Settings");
  await phone.tap("Sign out");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await signIn(phone, " Name@Example.com ", "a brighter window");
  await phone.heading("Discover").waitFor();
});

test("a token left in the keychain from before a reinstall leads to sign-in", async () => {
  const { token } = await server.make.account();
  const phone = await phoneOf(null, {
    prepare: (page) =>
      page.addInitScript((kept) => localStorage.setItem("oriel.token", kept), token),
  });
  await phone.see("Accounts are by invitation");
  assert.equal(await phone.page.evaluate(() => localStorage.getItem("oriel.token")), null);
});

test("only the API's own 401 ends a session: not a hang, a proxy's 401 or no network", async () => {
  const account = await server.make.account();
  const phone = await phoneOf(account, { prepare: (page) => page.route("**/me", () => {}) });
  await phone.see("Silk");

  const fromProxy = {
    status: 401,
    headers: { "access-control-allow-origin": "*" },
    body: "Hotel login",
  };
  await phone.page.route("**/me", (route) => route.fulfill(fromProxy));
  await Promise.all([phone.page.waitForResponse("**/me"), phone.page.reload()]);
  await phone.see("Silk");
  await phone.page.unrouteAll({ behavior: "ignoreErrors" });

  await phone.airplaneMode(true);
  await phone.page.reload();
  await phone.see("You're offline. Downloads still play.");
  await phone.see("Silk");

  await account.api.post("/auth/logout");
  await phone.airplaneMode(false);
  await phone.see("Accounts are by invitation");
});

test("the banner clears when the system says offline while the API answers", async () => {
  const phone = await phoneOf(await server.make.account(), {
    prepare: (page) =>
      page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false })),
  });
  await phone.see("Silk");
  assert.equal(await phone.text("You're offline. Downloads still play.").count(), 0);
});
