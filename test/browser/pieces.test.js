import assert from "node:assert/strict";
import { test } from "node:test";
import { setScene } from "./harness/scene.js";
import { eventually } from "./wall/eventually.js";

const weather = { read: async () => ({ condition: "rain", tempC: 9, windMs: 3 }) };
const { server, phoneOf } = await setScene({ weather });
const account = await server.make.account();
const evening = await server.make.artwork({
  title: "Long Evening",
  type: "realtime",
  mediaKey: "long-evening",
  inputs: ["time", "weather"],
});
const DETAIL = { path: `/artworks/${evening.id}`, reducedMotion: "reduce" };

const pictures = (phone) => phone.page.getByTestId("piece-long-evening");

function weatherQueries(phone) {
  const queries = [];
  phone.page.on("request", (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === "/weather") queries.push(search);
  });
  return queries;
}

/** Whether the picture's layers move over the next few frames. */
const isMoving = (picture) =>
  picture.evaluate(async (element) => {
    const poses = () =>
      [...element.querySelectorAll("div")].map((view) => view.style.transform).join();
    let changes = 0;
    for (let frame = 0; frame < 10; frame += 1) {
      const before = poses();
      await new Promise(requestAnimationFrame);
      if (poses() !== before) changes += 1;
    }
    // A resting picture is still drawn anew once a minute.
    return changes > 2;
  });

test("the ruler and the chips try another hour and sky, and Now returns", async () => {
  const phone = await phoneOf(account, DETAIL);
  const ruler = phone.page.getByRole("slider", { name: "Time of day" });
  const minute = async () => Number(await ruler.getAttribute("aria-valuenow"));
  const sky = () => pictures(phone).last().locator("stop").first().getAttribute("stop-color");
  const start = await minute();
  const minutesOn = async () => ((await minute()) - start + 1440) % 1440;

  const { x, y } = await ruler.boundingBox();
  await phone.page.mouse.move(x + 300, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 60, y + 20, { steps: 8 });
  await eventually(async () => assert.ok((await minutesOn()) > 240 && (await minutesOn()) < 480));
  await phone.page.mouse.up();

  await phone.tap("Now");
  await eventually(async () => assert.ok((await minutesOn()) < 5));
  await ruler.press("ArrowRight");
  await eventually(async () => assert.equal((await minute()) % 30, 0));

  const clear = await sky();
  await phone.radio("Snow").click();
  await phone.see("Snow, -3°C");
  await eventually(async () => assert.notEqual(await sky(), clear));
  await phone.tap("Now");
  await phone.see("Time only");
});

test("a chosen city gives its weather, asked for once across a restart", async () => {
  const phone = await phoneOf(account, DETAIL);
  const queries = weatherQueries(phone);
  await phone.see("weather unavailable");
  await phone.text("Follow the sky where you are").click();
  await phone.text("Choose a city").click();
  await phone.field("Search cities").fill("서울");
  await phone.text("Seoul").click();
  await phone.see("Rain, 9°C");

  await phone.open(DETAIL.path);
  await phone.see("Rain, 9°C");
  assert.deepEqual(queries, ["?city=1835848"]);
});

test("the device's position is rounded before it is sent or stored", async () => {
  const geolocation = { latitude: 51.50735, longitude: -0.12776 };
  const phone = await phoneOf(account, { path: "/settings/weather", geolocation });
  const queries = weatherQueries(phone);
  await phone.see("Not set");
  await phone.context.grantPermissions(["geolocation"]);
  await phone.text("Device location").click();
  await phone.see("Rain, 9°C");

  assert.deepEqual(queries, ["?lat=51.5&lon=-0.1"]);
  assert.doesNotMatch(await phone.page.evaluate(() => JSON.stringify(localStorage)), /51\.5073/);
});

test("a piece stops moving out of sight, and as decoration under Reduce Motion", async () => {
  const phone = await phoneOf(account);
  const hero = pictures(phone).first();
  await eventually(async () => assert.equal(await isMoving(hero), true));
  await phone.tab("Settings");
  await eventually(async () => assert.equal(await isMoving(hero), false));
  await phone.tab("Discover");
  await eventually(async () => assert.equal(await isMoving(hero), true));

  await phone.page.emulateMedia({ reducedMotion: "reduce" });
  await phone.open("/");
  await hero.locator("svg").first().waitFor();
  assert.equal(await isMoving(hero), false);
});
