import { deleteAccount } from "../../accounts/queries.js";
import { readEmail, requireAccount } from "../accountOptions.js";

export const command = {
  name: "delete-account",
  description: "delete an account with its playlists and screens, for good",
  define: (remove) =>
    remove.argument("<email>", "the account's address", readEmail).option("--yes", "confirm"),
  async run({ db }, { args: [email], options }) {
    const { id } = await requireAccount(db, email);
    if (!options.yes) throw new Error(`Deleting ${email} cannot be undone. Add --yes to go ahead.`);
    await deleteAccount(db, id);
    return { json: { id, email }, text: `Deleted ${email}.` };
  },
};
