import { z } from "zod";
import { LANGUAGES } from "../../core/languages.js";

export const userRecord = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    locale: z.enum(LANGUAGES),
    access: z.object({ view: z.boolean(), screens: z.boolean(), artist: z.boolean() }),
    tiers: z.array(z.string()),
    viewingAccessUntil: z.iso.datetime().nullable(),
    artistId: z.uuid().nullable(),
    screenLimit: z.int(),
    studioUrl: z.url(),
  })
  .meta({ id: "User" });

export function presentUser(account, { studioUrl }) {
  const { id, email, displayName, locale, access, tiers, viewingAccessUntil } = account;
  return {
    id,
    email,
    displayName,
    locale,
    access,
    tiers,
    viewingAccessUntil,
    artistId: access.artist ? account.artistId : null,
    screenLimit: account.screenLimit,
    studioUrl,
  };
}
