import { Router } from "express";
import { passwordInput } from "../../../core/accounts.js";
import { CURRENCIES } from "../../../core/money.js";
import { confirmPassword } from "../../accounts/credentials.js";
import { found } from "../../errors/index.js";
import { COUNTRIES, maskAccount, profileInput } from "../../payouts/profileInput.js";
import { findPayoutProfile, storePayoutProfile } from "../../payouts/queries.js";
import { choicesOf } from "../choices.js";
import { handleForm, readForm, Refusal, refusePassword } from "../forms.js";
import { mailPayoutChange } from "../mailArtist.js";
import { render } from "../render.js";

export function payoutPages(studio) {
  const { settings, log, inBackground } = studio;

  async function show(request, response) {
    if (!settings.payoutKey) return render(response, "payoutOff");
    const { account, locale } = response.locals;
    const { profile, updatedAt } = (await findPayoutProfile(studio, account.artistId)) ?? {};
    // The account number never goes back to the browser.
    const { account: number, ...values } = profile ?? {};
    render(response, "payout", {
      values,
      masked: number && maskAccount(number),
      updatedAt,
      countries: choicesOf("region", COUNTRIES, locale),
      currencies: choicesOf("currency", CURRENCIES, locale),
      saved: "saved" in request.query,
    });
  }

  async function save(request, response) {
    found(settings.payoutKey);
    const { account } = response.locals;
    const profile = readForm(profileInput, request.body);
    const { data } = passwordInput.safeParse(request.body);
    if (!data) throw new Refusal({ password: "password" }, 403);
    await confirmPassword(studio, account, data.password).catch(refusePassword);

    await storePayoutProfile(studio, account, profile);
    inBackground(async () => {
      for (const failure of await mailPayoutChange(studio, account, profile)) log.error(failure);
    });
    return "/studio/payout?saved";
  }

  return Router().get("/payout", show).post("/payout", handleForm(show, save));
}
