import { LANGUAGES } from "../../../core/languages.js";
import { timeOf } from "../../../core/schedule.js";
import { readTime } from "../../../core/scheduleInput.js";
import { formatsFor } from "../../utils/formats";
import { scheduleWords } from "./scheduleWords";

const t = (key) => (key === "common.listSeparator" ? ", " : key);
const wordsIn = (language, region) => scheduleWords(t, formatsFor(language, { region }, t));

const SUNDAYS = {
  en: "Sun",
  ko: "일",
  ja: "日",
  "zh-Hans": "周日",
  "zh-Hant": "週日",
  es: "dom",
  fr: "dim",
  de: "So",
  it: "dom",
  "pt-BR": "dom",
  ru: "вс",
  vi: "CN",
  id: "Min",
};

test.each(LANGUAGES)("weekday 0 is Sunday in %s, whichever day the week starts on", (language) => {
  expect(wordsIn(language).days([0])).toContain(SUNDAYS[language]);
});

test.each([...LANGUAGES.map((language) => [language, null]), ["es", "MX"], ["fr", "CA"]])(
  "every time that the editor writes in %s (%s) reads back as itself",
  (language, region) => {
    const { time } = wordsIn(language, region);
    for (let minute = 12; minute < 24 * 60; minute += 24) {
      expect(readTime(time(timeOf(minute)))).toBe(timeOf(minute));
    }
  },
);

test("the clock follows the language, and 00:12 is never 24:12", () => {
  const night = { start: "00:12", end: "24:00" };
  expect(wordsIn("de").hours(night)).toBe("00:12–24:00");
  expect(wordsIn("ja").hours(night)).toBe("0:12–24:00");
  expect(wordsIn("en", "US").hours(night)).toMatch(/^12:12\sAM–12:00\sAM$/);
});

test("days are listed in the language's order, with runs shortened", () => {
  expect(wordsIn("en", "GB").days([0, 1, 2, 3, 5])).toBe("Mon–Wed, Fri, Sun");
  expect(wordsIn("en", "US").days([0, 1, 2, 3, 5])).toBe("Sun–Wed, Fri");
});
