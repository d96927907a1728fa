import assert from "node:assert/strict";
import { after, test } from "node:test";
import { isBlurhashValid } from "blurhash";
import sharp from "sharp";
import { startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());

const publish = (piece, ...options) =>
  t.admin("publish-piece", piece, "--title", "Evening", "--artist", "Atelier Norte", ...options);

test("one command publishes a piece under an artist and tier, with its pictures", async () => {
  const { json } = await publish("Long Evening", "--tier", "Premium", "--live");
  const member = await t.make.account({ access: ["view"], tiers: ["premium"] });
  const { body: work } = await member.api.get(`/artworks/${json.id}`);

  assert.deepEqual(
    [work.type, work.mediaKey, work.inputs, work.artistName, work.accessTier, work.licensed],
    ["realtime", "long-evening", ["time", "weather"], "Atelier Norte", "premium", true],
  );
  assert.ok(isBlurhashValid(work.placeholder).result);
  for (const [url, width] of Object.entries({ [work.thumbUrl]: 960, [work.posterUrl]: 1920 })) {
    const picture = sharp(await (await fetch(url)).arrayBuffer());
    assert.equal((await picture.metadata()).width, width);
    assert.ok((await picture.stats()).entropy > 6, "the picture is blank");
  }
});

test("without --live a piece waits for review", async () => {
  const { json } = await publish("patio");
  const viewer = await t.make.account({ access: ["view"] });
  assert.deepEqual(json.inputs, ["time"]);
  assert.equal((await viewer.api.get(`/artworks/${json.id}`)).status, 404);
});

test("an unknown piece is refused with the names of those there are", async () => {
  await assert.rejects(publish("../sunrise"), /No piece is called "..\/sunrise".*long-evening/);
});
