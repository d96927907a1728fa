import { findOrCreateArtist } from "../catalogue/artists.js";
import { presentArtwork } from "../catalogue/present.js";
import { DEFAULT_TIER, insertArtwork } from "../catalogue/queries.js";
import { tierName } from "../catalogue/tiers.js";
import { WORK_TEXT_LIMITS, workText } from "../catalogue/workText.js";

const languageNames = new Intl.DisplayNames("en", { type: "language", fallback: "none" });

const reader = (field, rule) => (text) => {
  const { data, success } = workText.shape[field].safeParse(text);
  if (!success) throw new Error(rule);
  return data;
};

export const readTitle = reader("title", `A title has 1 to ${WORK_TEXT_LIMITS.title} characters.`);
export const readDescription = reader(
  "description",
  `A description has at most ${WORK_TEXT_LIMITS.description} characters.`,
);

export function readLanguage(text) {
  try {
    const [tag] = Intl.getCanonicalLocales(text.trim().replaceAll("_", "-"));
    return workText.shape.sourceLang.parse(languageNames.of(tag) && tag);
  } catch {
    throw new Error(`"${text}" is not a language code, such as en, ja, pt-BR or zh-Hans.`);
  }
}

/** The options of the commands that add a work. */
export const defineWork = (command) =>
  command
    .requiredOption("--title <title>", "the work's title", readTitle)
    .requiredOption("--artist <name or id>", "its artist; a new name makes a new artist")
    .option("--description <text>", "what the artist says about it", readDescription)
    .option("--lang <code>", "the language of the title and description", readLanguage, "en")
    .option("--tier <tier>", "the tier that plays it in full", tierName, DEFAULT_TIER)
    .option("--live", "show it in the catalogue now, without review");

/** Refuses now what `addWork` would refuse only after a long conversion, and stores nothing. */
export async function checkArtist(db, nameOrId) {
  const rehearsed = new Error("Rolled back");
  await db
    .transaction(async (tx) => {
      await findOrCreateArtist(tx, nameOrId);
      throw rehearsed;
    })
    .catch((error) => {
      if (error !== rehearsed) throw error;
    });
}

/** Stores a work from those options and `{ manifest, type?, inputs? }`, and says what to print. */
export function addWork({ db, clock, media }, options, content) {
  const { title, description, lang: sourceLang, tier: accessTier, live } = options;
  const fields = {
    title,
    description,
    sourceLang,
    accessTier,
    reviewStatus: live ? "live" : "pending",
  };

  return db.transaction(async (tx) => {
    const artist = await findOrCreateArtist(tx, options.artist);
    const work = await insertArtwork(
      tx,
      { ...fields, ...content, artistId: artist.id },
      clock.now(),
    );
    const standing = live ? `is live in the ${accessTier} tier` : "is waiting for review";
    return {
      json: { ...presentArtwork(work, { media }), reviewStatus: work.reviewStatus },
      text: `${work.title} by ${artist.name} (${work.id}) ${standing}.`,
      notice: artist.created ? `Created the new artist ${artist.name} (${artist.id}).` : undefined,
    };
  });
}
