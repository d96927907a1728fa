import { HOUR } from "../../core/clock.js";
import { formatsFor } from "../utils/formats";
import { createLanguage } from "./language";

async function createTranslator(languageTag) {
  const language = createLanguage({ locale: { languageTags: [languageTag] } });
  await language.restore();
  return language.i18n.t;
}

const normalizeSpaces = (text) => text.replace(/\s/g, " ");

// The Jest setup deletes Intl.PluralRules, which Hermes lacks.
test("Russian counts take three plural forms without the engine's Intl.PluralRules", async () => {
  const t = await createTranslator("ru-RU");
  const actual = [1, 2, 5, 21].map((count) => normalizeSpaces(t("common.works", { count })));
  expect(actual).toEqual(["1 работа", "2 работы", "5 работ", "21 работа"]);
});

test.each([
  ["en", "US", true, ["February 5, 2027", "1.4 GB", "48°F", "2 hours ago"]],
  ["en", "GB", false, ["5 February 2027", "1.4 GB", "9°C", "2 hours ago"]],
  ["de", "DE", false, ["5. Februar 2027", "1,4 GB", "9°C", "vor 2 Stunden"]],
])("formats follow language %s in region %s", async (language, region, fahrenheit, expected) => {
  const format = formatsFor(language, { region, fahrenheit }, await createTranslator(language));
  const noon = Date.UTC(2027, 1, 5, 12);
  const actual = [
    format.date(noon, "UTC"),
    format.bytes(1.4e9),
    format.temperature(9),
    format.ago(noon, noon + 2 * HOUR),
  ];
  expect(actual.map(normalizeSpaces)).toEqual(expected);
});
