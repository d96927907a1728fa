import { z } from "zod";
import { SETTLEMENT_STATUSES } from "../../core/settlement.js";
import { found } from "../errors/index.js";
import { pageOf, pageQuery, toPage } from "../http/paging.js";
import { month } from "../results/schemas.js";
import { findStatement, listSettlements, totalsByCurrency } from "./queries.js";

const status = z.enum(SETTLEMENT_STATUSES);
const earned = z.object({ seconds: z.int(), amountMinor: z.int() });

const settlement = earned.extend({
  id: z.guid(),
  period: month,
  currency: z.string(),
  status,
  holdReason: z.string().nullable(),
  totalSeconds: z.int(),
  poolMinor: z.int(),
  artistId: z.guid(),
  artistName: z.string(),
});

const statement = settlement.extend({
  lines: z.array(
    earned.extend({ artworkId: z.guid(), title: z.string(), month, late: z.boolean() }),
  ),
  history: z.array(z.object({ status, reason: z.string().nullable(), at: z.iso.datetime() })),
});

const totals = z.array(
  z.object({ currency: z.string(), amountMinor: z.int(), paidMinor: z.int() }),
);

export function addSettlementRoutes({ route, db }) {
  route(
    {
      method: "GET",
      path: "/artist/settlements",
      summary: "The artist's settlements, newest first, with totals per currency",
      access: "artist",
      query: pageQuery(month),
      response: pageOf(settlement).extend({ totals }),
    },
    async ({ account: { artistId }, query: { cursor, limit } }) => {
      const rows = await listSettlements(db, artistId, { before: cursor, limit: limit + 1 });
      const page = toPage(rows, limit, (row) => row.period);
      return { ...page, totals: await totalsByCurrency(db, artistId) };
    },
  );

  route(
    {
      method: "GET",
      path: "/artist/settlements/:id",
      summary: "One statement, with its lines and the dates of each status",
      access: "artist",
      response: statement,
    },
    async ({ account, params }) => found(await findStatement(db, account.artistId, params.id)),
  );
}
