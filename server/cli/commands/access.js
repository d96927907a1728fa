import { changeAccess } from "../../accounts/inviting.js";
import { presentUser } from "../../accounts/present.js";
import { defineTerms, describeTerms, requireAccount } from "../accountOptions.js";

export const command = {
  name: "access",
  description: "change an account's access; what is not named stays as it is",
  define: defineTerms,
  async run({ db, clock, settings }, { args: [email], options }) {
    const current = await requireAccount(db, email);
    const { account, artist } = await changeAccess(db, current, options, clock.now());
    return {
      json: { ...presentUser(account, settings), artist },
      text: `${email}: ${describeTerms({ account, artist })}`,
    };
  },
};
