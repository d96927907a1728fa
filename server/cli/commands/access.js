import { changeAccess } from "../../accounts/inviting.js";
import { presentUser } from "../../accounts/present.js";
import { defineTerms, describeTerms, requireAccount } from "../accountOptions.js";

export const command = {
  name: "access",
  description: "change an account's access; what is not named stays as it is",
  define: defineTerms,
  async run({ db, settings }, { args: [email], options }) {
    const { account, artist } = await changeAccess(db, await requireAccount(db, email), options);
    return {
      json: { ...presentUser(account, settings), artist },
      text: `${email}: ${describeTerms({ account, artist })}`,
    };
  },
};
