import { Router } from "express";
import { decimalAmount } from "../../../core/money.js";
import { found } from "../../errors/index.js";
import { textCell, toCsv } from "../../settlements/csv.js";
import { findStatement, listSettlements, totalsByCurrency } from "../../settlements/queries.js";
import { artistOf, idOf } from "../forms.js";
import { render } from "../render.js";

function statementCsv({ period, currency, lines }, t) {
  return toCsv(
    [
      t("studio.period"),
      t("studio.work"),
      t("studio.playedIn"),
      t("studio.seconds"),
      t("studio.amount"),
      t("studio.currency"),
    ],
    lines.map(({ title, month, seconds, amountMinor }) => {
      return [
        period,
        textCell(title),
        month,
        seconds,
        decimalAmount(amountMinor, currency),
        currency,
      ];
    }),
  );
}

export function statementPages({ db }) {
  const statementOf = async (request, response) =>
    found(await findStatement(db, artistOf(response), idOf(request)));

  return Router()
    .get("/statements", async (_request, response) => {
      render(response, "statements", {
        settlements: await listSettlements(db, artistOf(response)),
        totals: await totalsByCurrency(db, artistOf(response)),
      });
    })
    .get("/statements/:id", async (request, response) => {
      render(response, "statement", { statement: await statementOf(request, response) });
    })
    .get("/statements/:id/csv", async (request, response) => {
      const statement = await statementOf(request, response);
      response
        .set("Cache-Control", "no-store")
        .attachment(`oriel-${statement.period}.csv`)
        .send(statementCsv(statement, response.locals.t));
    });
}
