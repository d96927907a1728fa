import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { DAY } from "../../core/clock.js";
import { LANGUAGES } from "../../core/languages.js";
import { utcMonth } from "../../core/months.js";
import { updateAccount } from "../../server/accounts/queries.js";
import { makeArtist, report, totalOf } from "../artists/plays.js";
import { PASSWORD } from "../artists/studio.js";
import { needsFfmpeg } from "../importing/clips.js";
import { seriousFindings } from "./harness/accessibility.js";
import { setScene } from "./harness/scene.js";
import { clip } from "./wall/clips.js";

const { server, browser, phoneOf } = await setScene();

async function openStudio(context, options) {
  const page = await browser.newPage({ baseURL: server.url, ...options });
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  context.after(() => page.close().then(() => assert.deepEqual(errors, [])));
  await page.goto("/studio");
  return page;
}

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
const follow = (page, name) => page.getByRole("link", { name }).click();

async function signIn(page, { email }) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(PASSWORD);
  await press(page, "Sign in");
  await page.waitForURL("/studio");
}

/** Drags a file in from the desktop. */
async function dropFile(page, file) {
  const { x, y } = await page.locator(".drop").boundingBox();
  const drag = { x: x + 40, y: y + 40, data: { items: [], files: [file], dragOperationsMask: 1 } };
  const devtools = await page.context().newCDPSession(page);
  for (const type of ["dragEnter", "dragOver", "drop"])
    await devtools.send("Input.dispatchDragEvent", { type, ...drag });
}

test(
  "a submitted file is converted, reviewed and shown in Discover",
  needsFfmpeg,
  async (context) => {
    const artist = await makeArtist(server, [], { password: PASSWORD });
    const phone = await phoneOf(artist, { path: "/artist" });
    await phone.see("No works yet");
    async function artistTabShows(name) {
      await phone.tab("Settings");
      await phone.tab("Artist");
      await phone.page.getByRole("button", { name }).waitFor();
    }

    const page = await openStudio(context);
    await signIn(page, artist);
    await follow(page, "Submit a work");
    await page.waitForURL("/studio/submit");
    await dropFile(page, clip("disc").file);
    await page.getByText("disc.mp4").waitFor();
    await page.getByLabel("Title").fill("달무리");
    await page.getByLabel("Description").fill("흐린 밤의 달");
    await page.getByLabel("Language of your text").selectOption({ label: "Korean" });

    // A lost connection keeps the text and the file for the next try.
    await page.context().setOffline(true);
    await press(page, "Submit for review");
    await page.getByText("The upload didn't finish").waitFor();
    await page.context().setOffline(false);

    // A conversion cannot finish while this transaction keeps new works out.
    await server.db.transaction(async (tx) => {
      await tx.query("LOCK artworks IN SHARE MODE");
      await press(page, "Submit for review");
      await page.getByRole("link", { name: /달무리.*Converting/ }).waitFor();
    });
    await page.getByRole("link", { name: /달무리.*Pending review/ }).waitFor();
    await artistTabShows("달무리 Pending review");
    assert.deepEqual((await artist.api.get("/artworks")).body.items, []);

    const [{ artworkId, artwork }] = (await server.admin("review")).json;
    assert.deepEqual(
      [artwork.description, artwork.sourceLang, artwork.durationSec],
      ["흐린 밤의 달", "ko", 5],
    );
    await server.admin("review", "approve", artworkId);
    await artistTabShows("달무리 Approved");
    await server.admin("review", "live", artworkId);
    await artistTabShows("달무리 Live");
    await phone.open("/");
    await phone.see("달무리");
  },
);

test("every page fits a small phone in every language, and axe finds nothing serious", async (context) => {
  const artist = await makeArtist(server, ["Long Evening"], { password: PASSWORD });
  const { artistId, works } = artist;
  const rejected = await server.make.artwork({
    title: "Brasa",
    artistId,
    reviewStatus: "rejected",
  });
  const now = server.clock.now();
  await report(await server.make.account(), [totalOf(works[0], 86_400, now)]);
  await server.clock.jump(32 * DAY);
  const { json } = await server.admin(
    "settle",
    utcMonth(now),
    "--pool",
    "125000.50",
    "--currency",
    "EUR",
  );

  const page = await openStudio(context, { viewport: { width: 320, height: 640 } });
  assert.deepEqual(await seriousFindings(page), []);
  await signIn(page, artist);

  const statement = `/statements/${json.statements[0].id}`;
  for (const locale of LANGUAGES.toReversed()) {
    await updateAccount(server.db, artist.id, { locale });
    for (const path of [
      "",
      "/submit",
      `/works/${rejected.id}`,
      "/payout",
      "/statements",
      statement,
    ]) {
      await page.goto(`/studio${path}`);
      const [width, text] = await page.evaluate(() =>
        document.fonts.ready.then(() => [
          document.documentElement.scrollWidth,
          document.body.innerText,
        ]),
      );
      assert.equal(width, 320, `${locale} ${path}`);
      assert.doesNotMatch(text, /\b(studio|artist|common)\.\w|\{\{|undefined/, `${locale} ${path}`);
      if (locale === "en") assert.deepEqual(await seriousFindings(page), [], path);
    }
  }

  await page.evaluate(() => (window.print = () => (document.title = "printed")));
  await press(page, "Print");
  assert.equal(await page.title(), "printed");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    follow(page, "Download CSV"),
  ]);
  assert.match(
    await readFile(await download.path(), "utf8"),
    /Long Evening,.*,86400,125000\.50,EUR/,
  );

  await page.goto(`/studio/works/${rejected.id}`);
  await press(page, "Withdraw");
  await press(page.getByRole("dialog"), "Withdraw");
  await page.getByRole("link", { name: /Brasa.*Withdrawn/ }).waitFor();
});
