import { inviteAccount } from "../../accounts/inviting.js";
import { presentUser } from "../../accounts/present.js";
import { defineTerms, describeTerms } from "../accountOptions.js";

export const command = {
  name: "invite",
  description: "mail an invitation (by default: access view, tier standard, for a year)",
  define: defineTerms,
  async run(services, { args: [email], options }) {
    const { account, artist, expiresAt } = await inviteAccount(services, email, options);
    return {
      json: { ...presentUser(account, services.settings), artist, inviteExpiresAt: expiresAt },
      text: `Invited ${email}. ${describeTerms({ account, artist })}`,
    };
  },
};
