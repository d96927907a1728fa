import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { copyFile, writeFile } from "node:fs/promises";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";

const MEGABYTE = 1e6;

async function damage(folder, [truncatedName, deletedName]) {
  const file = await folder.getFileHandle(truncatedName);
  const writer = await file.createWritable({ keepExistingData: true });
  await writer.truncate(9000);
  await writer.close();
  await folder.removeEntry(deletedName);
}

describeWall("a wall's stored works", (it) => {
  it("notices a truncated and a deleted file, and fetches them again", async (venue) => {
    const works = await venue.works("red", "green", "blue");
    const [truncated, deleted, whole] = works;
    const reports = [];
    const wall = await venue.pairedWall();
    await wall.send(await venue.playlist(works));
    await wall.holds(works);
    await venue.server.stop();

    const names = [truncated, deleted].map(
      ({ files }) => `${files.wall.sha256}-${files.wall.bytes}`,
    );
    await (await wall.worksFolder()).evaluate(damage, names);
    wall.page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => reports.push(JSON.parse(payload).storage)),
    );
    await wall.page.reload();
    await wall.plays(whole);

    await venue.server.start();
    await eventually(() => assert.deepEqual(reports.find(Boolean).artworkIds, [whole.id]));
    await eventually(() => assert.equal(reports.findLast(Boolean).artworkIds.length, 3));
    await wall.plays(truncated);
  });

  it("never stores a file whose bytes are not the work's", async (venue) => {
    const [spoilt, whole] = await venue.works("red", "green");
    const [from, to] = [whole, spoilt].map(({ mediaKey }) =>
      venue.server.media.pathOf(mediaKey, "wall.mp4"),
    );
    await copyFile(from, to);
    const wall = await venue.pairedWall();
    await venue.askToStore(wall, [spoilt, whole]);
    await wall.holds([whole]);
  });

  it("drops what it no longer needs when space runs out, and says when it is full", async (venue) => {
    async function workOf(megabytes) {
      const file = venue.server.media.pathOf(".", "filler");
      await writeFile(file, randomBytes(megabytes * MEGABYTE));
      return venue.work("red", { file });
    }
    const [old, kept, added] = [await workOf(1), await workOf(1), await workOf(1)];
    const wall = await venue.pairedWall();
    await venue.askToStore(wall, [kept, old]);
    await wall.holds([kept, old]);

    const { usage } = await wall.page.evaluate(() => navigator.storage.estimate());
    const session = await wall.context.newCDPSession(wall.page);
    const quota = { origin: venue.server.url, quotaSize: usage + MEGABYTE / 2 };
    await session.send("Storage.overrideQuotaForOrigin", quota);
    await venue.askToStore(wall, [added, kept]);
    await wall.holds([added, kept]);

    await venue.askToStore(wall, [await workOf(4), added, kept]);
    await eventually(async () => {
      const { full, usedBytes } = (await wall.record()).storage;
      assert.deepEqual({ full, usedBytes }, { full: true, usedBytes: 2 * MEGABYTE });
    });
  });
});
