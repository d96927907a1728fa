import { z } from "zod";
import { LANGUAGES } from "./languages.js";

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 80;

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  // Nodemailer treats these as address-list syntax, and would deliver to a different address.
  .regex(/^[^,;:<>()]*[^,;:<>().]$/)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const displayName = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

const knownPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const signInInput = z.object({ email: emailAddress, password: knownPassword });
export const forgotPasswordInput = z.object({ email: emailAddress });
export const inviteTokenInput = z.object({ token: z.string().trim().min(1).max(200) });
export const acceptInviteInput = inviteTokenInput.extend({ password: newPassword });
export const changePasswordInput = z.object({ currentPassword: knownPassword, newPassword });
export const passwordInput = z.object({ password: knownPassword });
export const profileChanges = z.object({ displayName, locale: z.enum(LANGUAGES) }).partial();
