import assert from "node:assert/strict";
import { buildDisplay } from "../../../display/build.js";
import { eventually } from "./eventually.js";

const VIEWPORT = { width: 480, height: 270 };
const POLL = { polling: 50 };
let built;

/** Builds the display once for all of a process's walls. */
export const ensureDisplayBuilt = () => (built ??= buildDisplay());

/** Runs in the page: is this work (or nothing, for null) alone in view, with no fade under way? */
function isAloneInView(artworkId) {
  const inView = [...document.querySelectorAll(".slot")].filter((slot) => slot.style.opacity);
  if (artworkId === null) return inView.length === 0;
  const [slot, ...others] = inView;
  return slot?.dataset.artwork === artworkId && !others.length && !slot.getAnimations().length;
}

/** What a person in front of the display's page would see, and what its owner would do. */
export function wallOn(page) {
  const slotOf = (artwork) => page.locator(`.slot[data-artwork="${artwork.id}"]`);

  const wall = {
    page,
    context: page.context(),
    /** Set by `pair`. */
    player: null,
    video: (artwork) => slotOf(artwork).locator("video").last(),
    /** A handle on the folder in which the page stores its works. */
    worksFolder: () =>
      page.evaluateHandle(async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle("oriel-display-main"),
      ),
    close: () => page.context().close(),

    async code() {
      return (await page.locator(".pairing-code").textContent()).replace(" ", "");
    },

    async pair(owner, name) {
      const { body } = await owner.api.post("/pairing", { code: await wall.code(), name });
      assert.ok(body.id, JSON.stringify(body));
      await page.locator(".pairing").waitFor({ state: "detached" });
      Object.assign(wall, { owner, player: body });
      return body;
    },

    /** The Player, as the owner's app gets it. */
    record: async () => (await wall.owner.api.get(`/players/${wall.player.id}`)).body,

    reports: (status, artwork) =>
      eventually(async () => {
        const record = await wall.record();
        assert.equal(record.status, status);
        if (artwork) assert.equal(record.nowPlaying, artwork.id);
      }),

    /** Waits until the wall says that it holds just these works, and has stored its own page. */
    async holds(works) {
      const ids = new Set(works.map(({ id }) => id));
      await eventually(async () => {
        assert.deepEqual(new Set((await wall.record()).storage?.artworkIds), ids);
      });
      await page.waitForFunction(() => navigator.serviceWorker.controller, null, POLL);
    },

    send: (content) =>
      wall.command("setContent", { ["title" in content ? "artworkId" : "playlistId"]: content.id }),

    async command(kind, payload = {}) {
      const path = `/players/${wall.player.id}/commands`;
      let { body } = await wall.owner.api.post(path, { kind, payload });
      while (["queued", "sent"].includes(body.state)) {
        ({ body } = await wall.owner.api.get(`/commands/${body.id}`));
      }
      assert.equal(body.state, "acked", JSON.stringify(body));
    },

    shows: (artwork) => page.waitForFunction(isAloneInView, artwork.id, POLL),

    /** Waits until the work is alone in view and its picture is moving. */
    async plays(artwork) {
      await wall.shows(artwork);
      const seen = await page.evaluateHandle((id) => ({ id, looks: new Set() }), artwork.id);
      const hasMoved = ({ id, looks }) => {
        const picture = document.querySelector(`.slot[data-artwork="${id}"] > *`);
        return looks.add(picture?.currentTime ?? picture?.innerHTML).size > 3;
      };
      await page.waitForFunction(hasMoved, seen, POLL);
    },

    /** Moves the page's clock, which `page.clock.install()` took over, along with the server's. */
    async skip(ms, serverClock) {
      await serverClock.jump(ms);
      await page.clock.fastForward(ms);
    },

    async showsHoldingPicture() {
      await page.locator(".holding").waitFor();
      await page.waitForFunction(isAloneInView, null, POLL);
    },
  };
  return wall;
}

/**
 * Opens the real display as a new device. `prepare(page)` runs before it loads; other options
 * (`timezoneId`, `locale`, `viewport`) go to the browser context.
 */
export async function openWall(browser, serverUrl, { prepare, ...options } = {}) {
  await ensureDisplayBuilt();
  const context = await browser.newContext({ viewport: VIEWPORT, ...options });
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(`${serverUrl}/display`);
  return wallOn(page);
}
