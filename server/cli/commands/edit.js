import { presentArtwork } from "../../catalogue/present.js";
import { findWork, updateArtwork } from "../../catalogue/queries.js";
import { tierName } from "../../catalogue/tiers.js";
import { readWorkId } from "../../review/decide.js";
import { rememberTier } from "../../review/queries.js";
import { formatTable } from "../table.js";
import { readDescription, readLanguage, readTitle } from "../workOptions.js";

export const command = {
  name: "edit",
  description: "change a work's text or tier",
  define: (edit) =>
    edit
      .argument("<id>", "the work's id", readWorkId)
      .option("--title <title>", "its title", readTitle)
      .option("--description <text>", "what the artist says about it", readDescription)
      .option("--lang <code>", "the language of the title and description", readLanguage)
      .option("--tier <tier>", "the tier that plays it in full", tierName),

  async run(services, { args: [id], options: { title, description, lang, tier } }) {
    const changes = { title, description, sourceLang: lang, accessTier: tier };
    if (Object.values(changes).every((value) => value === undefined)) {
      throw new Error("Say what to change: --title, --description, --lang or --tier.");
    }
    if (!(await findWork(services.db, id))) throw new Error(`No work has the id ${id}.`);
    const work = await services.db.transaction(async (tx) => {
      if (tier) await rememberTier(tx, id);
      return updateArtwork(tx, id, changes);
    });
    return {
      json: presentArtwork(work, services),
      text: formatTable(
        ["Work", "Language", "Tier"],
        [[work.title, work.sourceLang, work.accessTier]],
      ),
    };
  },
};
