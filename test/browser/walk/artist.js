import { randomUUID } from "node:crypto";
import { addMonths, monthStart, utcMonth } from "../../../core/months.js";
import { recordReport } from "../../../server/results/recordReport.js";
import { totalOf } from "../../artists/plays.js";

/** A live work with two months of results and a held statement, and a rejected work. */
export async function prepare(world) {
  const {
    t,
    account: { artistId },
  } = world;
  const live = await t.make.artwork({ title: "Long Evening", artistId });
  const rejected = await t.make.artwork({ title: "Brasa", artistId, reviewStatus: "pending" });
  await t.admin("review", "reject", rejected.id, "--reason", "The loop jumps.");

  const now = t.clock.now();
  const period = addMonths(utcMonth(now), -1);
  const viewer = await t.make.account();
  await t.db.run("UPDATE users SET created_at = $2 WHERE id = $1", [
    viewer.id,
    new Date(monthStart(period)),
  ]);
  const totals = [totalOf(live, 80_000, monthStart(period)), totalOf(live, 50_000, now)];
  await recordReport(t.db, { accountId: viewer.id, counterId: randomUUID(), totals }, now);

  const { json } = await t.admin("settle", period, "--pool", "12500.50", "--currency", "EUR");
  const [statement] = json.statements;
  await t.admin("statement", statement.id, "held", "--reason", "No bank details.");
  world.results = { live, rejected, statement };
}

export const stops = [
  {
    name: "artist",
    path: () => "/artist",
    ready: (phone, t) => phone.heading(t("artist.settlements")),
  },
  {
    name: "work results",
    path: ({ results }) => `/artist/works/${results.live.id}`,
    ready: (phone, t) => phone.heading(t("artist.byMonth")),
  },
  {
    name: "rejected work",
    path: ({ results }) => `/artist/works/${results.rejected.id}`,
    ready: (phone, t) => phone.button(t("artist.preview")),
  },
  {
    name: "statement",
    path: ({ results }) => `/artist/statements/${results.statement.id}`,
    ready: (phone, t) => phone.heading(t("artist.history")),
  },
];
