import assert from "node:assert/strict";
import { test } from "node:test";
import { setScene } from "./harness/scene.js";

const { server, phoneOf } = await setScene();
const account = await server.make.account();
await server.make.artwork({ title: "The first work" });
for (let count = 0; count < 40; count += 1) await server.make.artwork();
await server.make.artwork({
  title: "Long Evening",
  type: "realtime",
  mediaKey: "long-evening",
  inputs: ["time", "weather"],
});
await server.make.artwork({
  title: "비단 물결",
  artist: "Studio Mul",
  description: "물 위의 비단",
  sourceLang: "ko",
});
await server.make.artwork({ title: "Maré", artist: "Atelier Norte", accessTier: "premium" });

const card = (phone, title) => phone.page.getByRole("button", { name: title });

test("Discover opens on a live piece, marks locked works, searches, filters and pages", async () => {
  const phone = await phoneOf(account, { reducedMotion: "reduce" });
  await card(phone, "Long Evening").getByText(/^Live/).waitFor();
  await card(phone, "Maré").getByLabel("Locked").waitFor();
  assert.equal(await card(phone, "비단 물결").getByLabel("Locked").count(), 0);

  const search = phone.field("Works and artists");
  await search.fill("MARE");
  await phone.text("비단 물결").waitFor({ state: "hidden" });
  await phone.see("Maré");
  await phone.radio("Real-time").click();
  await phone.see("No works match");
  await phone.tap("Show all works");

  await card(phone, "비단 물결").hover();
  while (!(await phone.text("The first work").count())) await phone.page.mouse.wheel(0, 800);

  await search.fill("물결");
  await phone.text("The first work").waitFor({ state: "hidden" });
  await card(phone, "비단 물결").click();
  for (const text of ["물 위의 비단", "한국어", "Studio Mul", "0:20", "Video"])
    await phone.see(text);
});

test("a failed load names the cause and Retry mends it", async () => {
  const headers = { "access-control-allow-origin": "*" };
  const refuse = (route) =>
    route.fulfill({ status: 503, headers, json: { error: { code: "unavailable" } } });
  const phone = await phoneOf(account, {
    reducedMotion: "reduce",
    prepare: (page) => page.route(`${server.url}/artworks*`, refuse),
  });
  await phone.see("The server is having trouble. Try again in a moment.");
  await phone.page.unrouteAll();
  await phone.tap("Retry");
  await phone.see("Maré");
});
