import { z } from "zod";
import {
  acceptInviteInput,
  forgotPasswordInput,
  inviteTokenInput,
  signInInput,
} from "../../core/accounts.js";
import { HOUR } from "../../core/clock.js";
import { announceChange } from "../changes.js";
import { ApiError } from "../errors/index.js";
import { clientAddress } from "../http/clientAddress.js";
import { createRateLimit } from "../limits/rateLimit.js";
import { GUESSES_PER_EMAIL, signIn } from "./credentials.js";
import { findPasswordLink, mailPasswordLink, redeemPasswordLink } from "./passwordLinks.js";
import { presentUser, userRecord } from "./present.js";
import { findAccount, findCredentials } from "./queries.js";
import { endSession, startSession } from "./sessions.js";

const RESETS_PER_EMAIL = { name: "reset by email", max: 5, windowMs: HOUR };
const RESETS_PER_ADDRESS = { name: "reset by address", max: 50, windowMs: HOUR };

const sessionRecord = z.object({ token: z.string(), user: userRecord });

export function addSignInRoutes(server) {
  const { route, db, clock, settings } = server;

  const presentSession = ({ account, token }) => ({ token, user: presentUser(account, settings) });

  async function mailResetLink(email) {
    const credentials = await findCredentials(db, email);
    // An invitation that was never accepted is renewed by the operator alone.
    if (!credentials?.passwordHash) return;
    await mailPasswordLink(server, await findAccount(db, credentials.id), "reset");
  }

  route(
    {
      method: "POST",
      path: "/auth/login",
      summary: "Sign in",
      access: "public",
      body: signInInput,
      response: sessionRecord,
      errors: ["invalid_credentials", "rate_limited"],
    },
    async ({ body, request }) => presentSession(await signIn(server, body, request)),
  );

  route(
    { method: "POST", path: "/auth/logout", summary: "End this session", access: "account" },
    async ({ account, token }) => {
      await endSession(db, token);
      await announceChange(db, { userId: account.id });
    },
  );

  route(
    {
      method: "POST",
      path: "/auth/forgot",
      summary: "Mail a link that resets the password, if the address has an account",
      access: "public",
      body: forgotPasswordInput,
      errors: ["rate_limited"],
    },
    async ({ body, request }) => {
      await createRateLimit(server, RESETS_PER_ADDRESS).take(clientAddress(request));
      await createRateLimit(server, RESETS_PER_EMAIL).take(body.email);
      // After the answer, whose time would otherwise tell who has an account.
      server.inBackground(() => mailResetLink(body.email));
    },
  );

  route(
    {
      method: "POST",
      path: "/auth/invite/check",
      summary: "Learn whose invitation or reset link this is, without using it",
      access: "public",
      body: inviteTokenInput,
      response: z.object({
        email: z.string(),
        displayName: z.string(),
        purpose: z.enum(["invite", "reset"]),
      }),
      errors: ["invite_expired"],
    },
    async ({ body }) => {
      const link = await findPasswordLink(db, body.token, clock.now());
      if (!link) throw new ApiError("invite_expired");
      return { email: link.email, displayName: link.displayName, purpose: link.purpose };
    },
  );

  route(
    {
      method: "POST",
      path: "/auth/invite/accept",
      summary: "Set a password with an invitation or reset link, and sign in",
      access: "public",
      body: acceptInviteInput,
      response: sessionRecord,
      errors: ["invite_expired"],
    },
    async ({ body }) => {
      const account = await redeemPasswordLink(db, body, clock.now());
      await createRateLimit(server, GUESSES_PER_EMAIL).clear(account.email);
      return presentSession({ account, token: await startSession(db, account.id, clock.now()) });
    },
  );
}
