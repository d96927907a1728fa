import { listAccounts } from "../../accounts/queries.js";
import { listArtists } from "../../catalogue/artists.js";
import { presentArtwork } from "../../catalogue/present.js";
import { listAllWorks } from "../../catalogue/queries.js";
import { flagsOf, lastDayOf, tiersOf } from "../accountOptions.js";
import { createChoiceArgument } from "../choiceArgument.js";
import { formatTable } from "../table.js";

const LISTS = {
  accounts: {
    load: ({ db }) => listAccounts(db),
    columns: {
      Email: (account) => account.email,
      Name: (account) => account.displayName,
      State: (account) => (account.accepted ? "active" : "invited"),
      Access: flagsOf,
      Tiers: tiersOf,
      Until: lastDayOf,
      "Screen limit": (account) => account.screenLimit,
      Artist: (account) => account.artistName,
    },
  },
  works: {
    load: async ({ db, media }) =>
      (await listAllWorks(db)).map((work) => ({
        ...presentArtwork(work, { media }),
        reviewStatus: work.reviewStatus,
      })),
    columns: {
      Id: (work) => work.id,
      Title: (work) => work.title,
      Artist: (work) => work.artistName,
      Type: (work) => work.type,
      Tier: (work) => work.accessTier,
      Status: (work) => work.reviewStatus,
    },
  },
  artists: {
    load: ({ db }) => listArtists(db),
    columns: {
      Id: (artist) => artist.id,
      Name: (artist) => artist.name,
      Works: (artist) => artist.works,
      Accounts: (artist) => artist.accounts.join(", "),
    },
  },
};

export const command = {
  name: "list",
  description: "list accounts, works or artists",
  define: (list) =>
    list.addArgument(
      createChoiceArgument("[what]", "what to list", Object.keys(LISTS)).default("accounts"),
    ),
  async run(services, { args: [what] }) {
    const { load, columns } = LISTS[what];
    const records = await load(services);
    const rows = records.map((record) => Object.values(columns).map((cell) => cell(record)));
    const text = rows.length > 0 ? formatTable(Object.keys(columns), rows) : `No ${what} yet.`;
    return { json: records, text };
  },
};
