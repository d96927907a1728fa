import { Router } from "express";
import { signInInput } from "../../../core/accounts.js";
import { DAY } from "../../../core/clock.js";
import { signIn } from "../../accounts/credentials.js";
import { endSession, findSessionAccount } from "../../accounts/sessions.js";
import { handleForm, isScripted, Refusal, refusePassword } from "../forms.js";
import { render, speakTo } from "../render.js";

/** Signing in and out. Only a signed-in artist gets past it. */
export function sessionPages(studio) {
  const { db, clock, settings } = studio;
  const secure = settings.publicUrl.startsWith("https:");
  // With this prefix, browsers let no other host of the domain set the cookie.
  const name = `${secure ? "__Host-" : ""}oriel_studio`;
  const cookie = { httpOnly: true, sameSite: "lax", secure };
  const tokenOf = ({ cookies }) => (typeof cookies[name] === "string" ? cookies[name] : "");

  async function identify(request, response, next) {
    const account = await findSessionAccount(db, tokenOf(request), clock.now());
    if (account?.access.artist) speakTo(account, request, response);
    next();
  }

  function show(_request, response) {
    if (response.locals.account) response.redirect("/studio");
    else render(response, "signIn");
  }

  async function enter(request, response) {
    const { data } = signInInput.safeParse(request.body);
    if (!data) throw new Refusal({ password: "credentials" }, 401);
    const { account, token } = await signIn(studio, data, request).catch(refusePassword);
    if (!account.access.artist) {
      await endSession(db, token);
      throw new Refusal({ email: "notArtist" }, 403);
    }
    response.cookie(name, token, { ...cookie, maxAge: 14 * DAY });
    return "/studio";
  }

  async function leave(request, response) {
    await endSession(db, tokenOf(request));
    response.clearCookie(name, cookie).redirect(303, "/studio/sign-in");
  }

  function requireArtist(request, response, next) {
    const { account, t } = response.locals;
    if (account) next();
    else if (isScripted(request))
      response.status(401).json({ errors: { form: t("studio.invalid.signedOut") } });
    else response.redirect(303, "/studio/sign-in");
  }

  return Router()
    .use(identify)
    .get("/sign-in", show)
    .post("/sign-in", handleForm(show, enter))
    .post("/sign-out", leave)
    .use(requireArtist);
}
