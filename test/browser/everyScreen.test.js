import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { before, describe, test } from "node:test";
import { appStrings } from "../../locales/app.js";
import { translator } from "../../server/i18n.js";
import { seriousFindings } from "./harness/accessibility.js";
import { layoutFaults } from "./harness/layoutFaults.js";
import { addSampleFilm } from "./harness/sampleFilm.js";
import { setScene } from "./harness/scene.js";

// SCREENSHOTS=de,ko writes a screenshot of every screen in those languages to test/.output.
const SCREENSHOT_LANGUAGES = process.env.SCREENSHOTS?.split(",") ?? [];
const SMALL_PHONE = { viewport: { width: 320, height: 760 }, reducedMotion: "reduce" };

const { server, browser, phoneOf } = await setScene({ keepPhones: true });

async function createFixtures() {
  const artist = "Studio Mul";
  const account = await server.make.account({ access: ["view", "screens", "artist"], artist });
  const works = [];
  for (const name of ["silk", "rings", "ember"])
    works.push(await addSampleFilm(server, name, { artist }));
  const piece = await server.make.artwork({
    title: "Long Evening",
    type: "realtime",
    mediaKey: "long-evening",
    inputs: ["time", "weather"],
  });
  const playlist = await server.make.playlist(account, {
    name: "Evenings",
    works: [...works, piece],
  });
  return { t: server, browser, account, works, piece, playlist };
}

async function changeLanguage(page, language) {
  await page.evaluate(async (tag) => {
    await globalThis.oriel.language.i18n.changeLanguage(tag);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, language);
}

const fixtures = await createFixtures();
const screens = [];
for (const file of readdirSync(new URL("walk", import.meta.url))) {
  const { prepare, stops } = await import(`./walk/${file}`);
  await prepare?.(fixtures);
  screens.push(...stops);
}

const translate = translator("en");
const signedInPhone = await phoneOf(fixtures.account, SMALL_PHONE);
const signedOutPhone = await phoneOf(null, SMALL_PHONE);

for (const screen of screens) {
  describe(screen.name, () => {
    const phone = screen.signedOut ? signedOutPhone : signedInPhone;

    before(async () => {
      await phone.airplaneMode(false);
      await phone.open(screen.path(fixtures));
      await screen.open?.(phone, translate, fixtures);
      await screen.ready(phone, translate, fixtures).first().waitFor();
    });

    test("has no serious axe violation", async () => {
      assert.deepEqual(await seriousFindings(phone.page), []);
    });

    test("fits 320 points in every language", async () => {
      const layoutErrors = [];
      for (const language of Object.keys(appStrings)) {
        await changeLanguage(phone.page, language);
        const errors = await phone.page.evaluate(layoutFaults, Object.keys(appStrings.en));
        layoutErrors.push(...errors.map((error) => `${language} ${error}`));
        if (SCREENSHOT_LANGUAGES.includes(language)) {
          await phone.page.screenshot({ path: `test/.output/${language}/${screen.name}.png` });
        }
      }
      assert.deepEqual(layoutErrors, []);
    });
  });
}
