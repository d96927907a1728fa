import { revokeAccess } from "../../accounts/inviting.js";
import { presentUser } from "../../accounts/present.js";
import { readEmail, requireAccount } from "../accountOptions.js";

export const command = {
  name: "revoke",
  description: "end an account's access now, and cancel its invitation if unused",
  define: (revoke) => revoke.argument("<email>", "the account's address", readEmail),
  async run({ db, clock, settings }, { args: [email] }) {
    const { account } = await revokeAccess(db, await requireAccount(db, email), clock.now());
    return {
      json: presentUser(account, settings),
      text: `Revoked ${email}. To restore it, run access with --access and --until.`,
    };
  },
};
