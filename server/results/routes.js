import { z } from "zod";
import { MINUTE } from "../../core/clock.js";
import { addMonths, utcMonth } from "../../core/months.js";
import { found } from "../errors/index.js";
import { pageQuery, toPage } from "../http/paging.js";
import { createRateLimit } from "../limits/rateLimit.js";
import { presentMonth, presentMonths, presentOwnWork } from "./present.js";
import { findOwnWork, listMonths, listWorkMonths } from "./queries.js";
import { recordReport } from "./recordReport.js";
import { artistResults, artistWorkPage, month, playReport, workResults } from "./schemas.js";

export function addResultRoutes(server) {
  const { route, db, clock, media } = server;
  const reports = createRateLimit(server, { name: "plays", max: 600, windowMs: 10 * MINUTE });

  function lastTwelveMonths() {
    const last = utcMonth(clock.now());
    return [addMonths(last, -11), last];
  }

  route(
    {
      method: "POST",
      path: "/plays",
      summary: "Report running totals of playback",
      access: "accountOrDevice",
      body: playReport,
      bodyLimit: "300kb",
      errors: ["counter_taken", "rate_limited"],
    },
    async ({ account, device, body }) => {
      const accountId = account?.id ?? device.ownerId;
      await reports.take(device?.playerId ?? accountId);
      await recordReport(db, { ...body, accountId, playerId: device?.playerId }, clock.now());
    },
  );

  route(
    {
      method: "GET",
      path: "/artist/results",
      summary: "The artist's last twelve months, over all works",
      access: "artist",
      response: artistResults,
    },
    async ({ account }) => {
      const [first, last] = lastTwelveMonths();
      return { months: presentMonths(await listMonths(db, account.artistId, first), first, last) };
    },
  );

  route(
    {
      method: "GET",
      path: "/artist/works",
      summary: "The artist's works, one row per work and month",
      access: "artist",
      query: pageQuery(z.tuple([month, z.int()])).extend({
        month: z.union([z.literal("current"), month]).optional(),
      }),
      response: artistWorkPage,
    },
    async ({ account, query: { month: asked, cursor, limit } }) => {
      const latest = asked && asked !== "current" ? asked : utcMonth(clock.now());
      const page = { latest, latestOnly: Boolean(asked), cursor, limit };
      return toPage(
        await listWorkMonths(db, account.artistId, page),
        limit,
        (row) => [row.month, row.ordinal],
        (row) => ({ ...presentOwnWork(row, { media, account }), ...presentMonth(row) }),
      );
    },
  );

  route(
    {
      method: "GET",
      path: "/artist/works/:id",
      summary: "One work's review status and every month of its results",
      access: "artist",
      response: workResults,
    },
    async ({ account, params }) => {
      const work = found(await findOwnWork(db, account.artistId, params.id));
      const rows = await listMonths(db, work.id);
      const [yearAgo, last] = lastTwelveMonths();
      const first = rows[0]?.month < yearAgo ? rows[0].month : yearAgo;
      return {
        ...presentOwnWork(work, { media, account }),
        months: presentMonths(rows, first, last),
      };
    },
  );
}
