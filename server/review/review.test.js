import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { HOUR } from "../../core/clock.js";
import { outcome, startTestServer } from "../../test/server/harness.js";
import { insertUpload } from "../studio/uploadQueries.js";

const t = await startTestServer();
after(() => t.close());

const artist = await t.make.account({ access: ["artist"] });
const viewer = await t.make.account();
const submit = (title) =>
  t.make.artwork({ title, artistId: artist.artistId, reviewStatus: "pending" });

test("review lists what is waiting, each with a link that soon expires", async () => {
  const work = await submit("Brasa");
  await t.make.artwork({ title: "Already live" });
  const { json, text } = await t.admin("review");
  assert.deepEqual(
    json.map(({ artworkId }) => artworkId),
    [work.id],
  );
  assert.ok(text.includes("Brasa") && text.includes(json[0].url));

  assert.equal(outcome(await t.api.get(json[0].url)), "200");
  t.clock.jump(HOUR + 1);
  assert.equal(outcome(await t.api.get(json[0].url)), "410 media_link_expired");
});

test("each decision reaches the artist, who can always watch; others see only a live work", async () => {
  const { id } = await submit("Maré");
  const steps = [
    [["reject", id, "--reason", "It <b>flickers</b>"], "rejected", "“Maré” was not accepted"],
    [["approve", id], "approved", "“Maré” was approved"],
    [["live", id], "live", "“Maré” is live on Oriel"],
    [["withdraw", id], "withdrawn", "“Maré” was withdrawn"],
  ];
  for (const [args, status, subject] of steps) {
    await t.admin("review", ...args);
    const { reviewStatus, reviewReason } = (await artist.api.get(`/artist/works/${id}`)).body;
    assert.deepEqual([reviewStatus, reviewReason], [status, args[3] ?? null]);
    assert.deepEqual([t.mailbox.at(-1).to, t.mailbox.at(-1).subject], [artist.email, subject]);
    assert.equal((await artist.api.get(`/artworks/${id}/media`)).body.kind, "full");
    assert.equal((await viewer.api.get(`/artworks/${id}`)).status, status === "live" ? 200 : 404);
  }
  assert.match(t.mailbox.at(-4).html, /Reason: It &lt;b&gt;flickers/);
});

test("a work leads Discover when it first goes live, and the operator can mend its text", async () => {
  const { id } = await submit("Tpyo");
  await t.make.artwork();
  await t.admin("review", "live", id);
  await t.admin("edit", id, "--title", "Typo");
  assert.equal((await viewer.api.get("/artworks")).body.items[0].title, "Typo");
});

test("a decision that makes no sense is refused", async () => {
  const { id } = await submit("Névoa");
  await assert.rejects(t.admin("review", "reject", id), /--reason/);
  await assert.rejects(
    t.admin("review", "withdraw", id),
    /is pending, and must be approved or live/,
  );
  await assert.rejects(t.admin("review", "live", "Névoa"), /work's id/);
  await assert.rejects(t.admin("review", "live", randomUUID()), /No work has/);
  await assert.rejects(t.admin("edit", id), /what to change/);
});

test("a decision is accepted in any letter case", async () => {
  const work = await submit("Cinza");
  await t.admin("review", "Live", work.id);
  assert.equal(outcome(await viewer.api.get(`/artworks/${work.id}`)), "200");
});

test("a decision is refused while a replacement video is converting", async () => {
  const work = await submit("Cinza");
  const upload = {
    artistId: artist.artistId,
    artworkId: work.id,
    file: { id: randomUUID(), name: "cinza.mov" },
    text: { title: "Cinza II", description: "", sourceLang: "pt" },
  };
  await insertUpload(t.db, upload, t.clock.now());
  await assert.rejects(t.admin("review", "live", work.id), /is converting/);
});
