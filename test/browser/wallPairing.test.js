import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { HOUR } from "../../core/clock.js";
import { seriousFindings } from "./harness/accessibility.js";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";
import { wallOn } from "./wall/openWall.js";

const stringsIn = async (language) =>
  JSON.parse(await readFile(new URL(`../../locales/${language}/display.json`, import.meta.url)));

describeWall("pairing a wall", (it) => {
  it("goes from its code to labelled art, and back to a new code when unpaired", async (venue) => {
    const complaints = [];
    const prepare = (page) => {
      page.on("pageerror", (error) => complaints.push(error.message));
      page.on("console", (line) => line.type() === "error" && complaints.push(line.text()));
    };
    const work = await venue.work("blue", { title: "<b>Maré</b>", artist: "Atelier Norte" });
    const wall = await venue.newWall({ prepare });
    const firstCode = await wall.code();
    await wall.page
      .getByRole("img", { name: /QR code/ })
      .locator("path")
      .waitFor();
    assert.deepEqual(await seriousFindings(wall.page), []);

    await wall.pair(venue.owner, "Hall");
    await wall.page.getByRole("heading", { name: "Hall" }).waitFor();
    await wall.reports("online");
    await wall.send(work);
    await wall.plays(work);
    await wall.page.getByRole("heading", { name: "<b>Maré</b>" }).waitFor();
    await wall.page.getByText("Atelier Norte").waitFor();
    assert.deepEqual(await seriousFindings(wall.page), []);

    await venue.owner.api.patch(`/players/${wall.player.id}`, { label: false });
    await wall.page.getByRole("heading").waitFor({ state: "detached" });

    await wall.holds([work]);
    await venue.owner.api.delete(`/players/${wall.player.id}`);
    assert.notEqual(await wall.code(), firstCode);
    await wall.showsHoldingPicture();
    const isEmpty = async (folder) => (await folder.keys().next()).done;
    await eventually(async () => assert.ok(await (await wall.worksFolder()).evaluate(isEmpty)));
    assert.deepEqual(complaints, []);
  });

  it("shows a code that works after a night left unpaired", async (venue) => {
    const wall = await venue.newWall();
    const eveningCode = await wall.code();
    await venue.server.clock.jump(10 * HOUR);
    await eventually(async () => assert.notEqual(await wall.code(), eveningCode));
    await wall.pair(venue.owner);
  });

  it("hides its code while the server is away, and starts anew if forgotten", async (venue) => {
    const wall = await venue.newWall();
    await wall.page.getByText("In the app").waitFor();
    await wall.page.locator(".qr path").waitFor();
    await venue.server.stop();
    await wall.page.getByText("Connecting…").waitFor();
    assert.equal(await wall.page.locator(".qr, .pairing-code").count(), 0);

    await venue.server.db.run("DELETE FROM devices");
    await venue.server.start();
    await wall.pair(venue.owner);
  });

  it("makes each named window of one browser a screen of its own", async (venue) => {
    const wall = await venue.pairedWall();
    const second = wallOn(await wall.context.newPage());
    await second.page.goto(`${venue.server.url}/display?screen=left`);
    await second.pair(venue.owner);
    assert.notEqual(second.player.id, wall.player.id);
    await Promise.all([wall.reports("online"), second.reports("online")]);
  });

  it(
    "speaks the browser's language, then its owner's, with no server too",
    async (venue) => {
      const wall = await venue.newWall({ locale: "zh-TW" });
      await wall.page.getByText((await stringsIn("zh-Hant")).pairingHint).waitFor();
      await wall.pair(venue.owner);
      await wall.holds([]);
      await venue.server.stop();
      await wall.page.reload();
      await wall.page.getByText((await stringsIn("de")).ready).waitFor();
      assert.equal(await wall.page.locator("html").getAttribute("lang"), "de");
    },
    { account: { locale: "de" } },
  );
});
