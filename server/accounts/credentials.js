import { MINUTE } from "../../core/clock.js";
import { ApiError } from "../errors/index.js";
import { clientAddress } from "../http/clientAddress.js";
import { createRateLimit } from "../limits/rateLimit.js";
import { verifyPassword } from "./passwords.js";
import { findAccount, findCredentials, holdPassword } from "./queries.js";
import { startSession } from "./sessions.js";

const windowMs = 15 * MINUTE;
export const GUESSES_PER_EMAIL = { name: "sign-in by email", max: 10, windowMs };
const GUESSES_PER_ADDRESS = { name: "sign-in by address", max: 100, windowMs };
const GUESSES_IN_SESSION = { name: "password in session", max: 10, windowMs };

// A guess is counted before it is checked, so that parallel guesses cannot outrun the limit.
async function checkCredentials(services, { email, password }, request) {
  const byAddress = createRateLimit(services, GUESSES_PER_ADDRESS);
  const byEmail = createRateLimit(services, GUESSES_PER_EMAIL);
  const address = clientAddress(request);
  await byAddress.take(address);
  await byEmail.take(email);

  const credentials = await findCredentials(services.db, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError("invalid_credentials");
  }
  await Promise.all([byAddress.giveBack(address), byEmail.clear(email)]);
  return credentials;
}

/** `{ account, token }` for the right password, unless it was replaced while being checked. */
export async function signIn(services, input, request) {
  const { id, passwordHash } = await checkCredentials(services, input, request);
  return services.db.transaction(async (tx) => {
    if (!(await holdPassword(tx, id, passwordHash))) throw new ApiError("invalid_credentials");
    const token = await startSession(tx, id, services.clock.now());
    return { account: await findAccount(tx, id), token };
  });
}

/** Passes if this is the signed-in account's password, or refuses with `wrong_password`. */
export async function confirmPassword(services, account, password) {
  const guesses = createRateLimit(services, GUESSES_IN_SESSION);
  await guesses.take(account.id);

  const credentials = await findCredentials(services.db, account.email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError("wrong_password");
  }
  await guesses.clear(account.id);
}
