import { hash, verify } from "@node-rs/argon2";

// One password can be typed as different code points on different keyboards.
const normalized = (password) => password.normalize("NFKC");

export const hashPassword = (password) => hash(normalized(password));

/** Takes as long without a stored hash as with one, so that time tells nobody who has an account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}
