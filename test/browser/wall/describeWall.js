import { after, before, describe, it } from "node:test";
import { launchChromium } from "../harness/chromium.js";
import { openVenue } from "./venue.js";

/**
 * A suite whose tests share a browser and get a venue each. They spend most of their time
 * watching a film play, so several run at once.
 */
export function describeWall(title, define, launchOptions) {
  describe(title, { concurrency: 3 }, () => {
    let browser;
    before(async () => (browser = await launchChromium(launchOptions)));
    after(() => browser.close());

    define((name, run, venueOptions) =>
      it(name, async (test) => {
        const venue = await openVenue(browser, venueOptions);
        test.after(venue.close);
        await run(venue, test);
      }));
  });
}
