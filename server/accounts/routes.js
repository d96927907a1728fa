import { changePasswordInput, passwordInput, profileChanges } from "../../core/accounts.js";
import { found } from "../errors/index.js";
import { confirmPassword } from "./credentials.js";
import { addInvitePage } from "./invitePage.js";
import { prunePasswordLinks, replacePassword } from "./passwordLinks.js";
import { hashPassword } from "./passwords.js";
import { presentUser, userRecord } from "./present.js";
import { deleteAccount, updateAccount } from "./queries.js";
import { pruneSessions } from "./sessions.js";
import { addSignInRoutes } from "./signInRoutes.js";

export function addAccounts(server) {
  const { route, db, settings } = server;
  addSignInRoutes(server);
  addInvitePage(server);
  server.onPrune((now) => pruneSessions(db, now));
  server.onPrune((now) => prunePasswordLinks(db, now));

  route(
    {
      method: "GET",
      path: "/me",
      summary: "The signed-in account",
      access: "account",
      response: userRecord,
    },
    ({ account }) => presentUser(account, settings),
  );

  route(
    {
      method: "PATCH",
      path: "/me",
      summary: "Change the account's name or language",
      access: "account",
      body: profileChanges,
      response: userRecord,
    },
    async ({ account, body }) =>
      presentUser(found(await updateAccount(db, account.id, body)), settings),
  );

  route(
    {
      method: "POST",
      path: "/me/password",
      summary: "Change the password and end the account's other sessions",
      access: "account",
      body: changePasswordInput,
      errors: ["wrong_password", "rate_limited"],
    },
    async ({ account, token, body }) => {
      await confirmPassword(server, account, body.currentPassword);
      const hash = await hashPassword(body.newPassword);
      await db.transaction((tx) => replacePassword(tx, account.id, hash, { keepSession: token }));
    },
  );

  route(
    {
      method: "DELETE",
      path: "/me",
      summary: "Delete the account with its playlists and screens",
      access: "account",
      body: passwordInput,
      errors: ["wrong_password", "rate_limited"],
    },
    async ({ account, body }) => {
      await confirmPassword(server, account, body.password);
      await deleteAccount(db, account.id);
    },
  );
}
