import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { after, test } from "node:test";
import { HOUR } from "../../core/clock.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());

const viewer = await t.make.account();
const work = await t.make.artwork();

const ask = ({ api }, query = "", { id } = work) => api.get(`/artworks/${id}/media${query}`);
const sha256Of = async (url) => hash("sha256", Buffer.from(await (await fetch(url)).arrayBuffer()));

test("an account with access gets a link to the whole file", async () => {
  const { body: link } = await ask(viewer);
  assert.equal(link.kind, "full");
  assert.equal(link.bytes, work.files.phone.bytes);
  assert.equal(await sha256Of(link.url), link.sha256);
  assert.equal(link.sha256, work.files.phone.sha256);
});

test("without the tier, the flag or time left, only the preview file is served", async () => {
  const lacking = [
    { tiers: ["premium"] },
    { access: ["screens"] },
    { viewingAccessUntil: t.clock.now() },
    { viewingAccessUntil: null },
  ];
  for (const fields of lacking) {
    const account = await t.make.account(fields);
    const { body: link } = await ask(account, "?rendition=wall");
    assert.equal(link.kind, "preview");
    assert.equal(await sha256Of(link.url), work.files.preview.sha256);
    assert.equal(outcome(await ask(account, "?kind=full")), "403 artwork_locked");
  }
});

test("a link opens its own file and no other, and pictures open no video", async () => {
  const { url } = (await ask(viewer, "?kind=preview")).body;
  const altered = [
    url.replace("preview.mp4", "wall.mp4"),
    url.replace(/expires=\d/, "expires=9"),
    url.split("?")[0],
    `/pictures/${work.mediaKey}/wall.mp4`,
    `/pictures/${work.mediaKey}%2F..%2F${work.mediaKey}/thumb.jpg`,
  ];
  for (const address of altered) assert.equal(outcome(await t.api.get(address)), "404 not_found");
  assert.equal(outcome(await t.api.get(`/pictures/${work.mediaKey}/thumb.jpg`)), "200");
});

test("Range: bytes=0-1 gets 206 and two bytes", async () => {
  const { url, bytes } = (await ask(viewer)).body;
  const response = await fetch(url, { headers: { Range: "bytes=0-1" } });
  assert.equal(response.status, 206);
  assert.equal(response.headers.get("Content-Range"), `bytes 0-1/${bytes}`);
  assert.equal(response.headers.get("Content-Type"), "video/mp4");
  assert.equal(response.headers.get("Cross-Origin-Resource-Policy"), "cross-origin");
  assert.equal((await response.arrayBuffer()).byteLength, 2);

  const beyond = await t.api.get(url, { Range: `bytes=${bytes}-` });
  assert.equal(outcome(beyond), "416 range_not_satisfiable");
  assert.equal(beyond.headers.get("Content-Range"), `bytes */${bytes}`);
});

test("an expired link answers 410, and a new one serves the rest", async () => {
  const { url } = (await ask(viewer)).body;
  t.clock.jump(HOUR);
  assert.equal(outcome(await t.api.get(url, { Range: "bytes=100-" })), "410 media_link_expired");
  const renewed = (await ask(viewer)).body;
  assert.equal(outcome(await t.api.get(renewed.url, { Range: "bytes=100-" })), "206");
});

test("a missing file is a plain 404 that names no path", async () => {
  const { body } = await t.api.get("/pictures/gone/thumb.jpg");
  assert.deepEqual(body, { error: { code: "not_found", message: "Nothing was found here." } });
});

test("a real-time piece has a kind and no file", async () => {
  const piece = await t.make.artwork({ type: "realtime", accessTier: "premium" });
  const { kind, url } = (await ask(viewer, "", piece)).body;
  assert.deepEqual({ kind, url }, { kind: "preview", url: null });
});

test("an artist watches their own work in full at any status", async () => {
  const artist = await t.make.account({ access: ["artist"] });
  const rejected = await t.make.artwork({ artistId: artist.artistId, reviewStatus: "rejected" });
  assert.equal((await ask(artist, "", rejected)).body.kind, "full");
  assert.equal(outcome(await ask(viewer, "", rejected)), "404 not_found");
});

test("a screen gets its own content, for as long as its owner may show it", async () => {
  const owner = await t.make.account({ access: ["screens"] });
  const locked = await t.make.artwork({ accessTier: "premium" });
  const screen = await t.make.screen(owner);
  assert.equal(outcome(await ask(screen)), "404 not_found");

  const playlist = await t.make.playlist(owner, { works: [work, locked] });
  await t.make.schedule(owner, { screen, playlist });
  assert.equal((await ask(screen)).body.sha256, work.files.wall.sha256);
  assert.equal(outcome(await ask(screen, "", locked)), "403 artwork_locked");

  await t.admin("revoke", owner.email);
  assert.equal(outcome(await ask(screen)), "403 artwork_locked");
});
