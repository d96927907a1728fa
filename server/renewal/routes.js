import { z } from "zod";
import { isLicensed, playsOnPhone } from "../../core/access.js";
import { MAX_DOWNLOADS } from "../../core/downloads.js";
import { findWorkAccess } from "./queries.js";

export function addRenewalRoutes({ route, db, clock }) {
  route(
    {
      method: "POST",
      path: "/downloads/renew",
      summary: "Check which of a phone's downloads its account may still play",
      // Open to an account that has lost `view`, which must hear that everything is locked.
      access: "account",
      body: z.object({ artworkIds: z.array(z.guid().toLowerCase()).max(MAX_DOWNLOADS) }),
      bodyLimit: "250kb",
      response: z.object({
        accessCheckedAt: z.iso.datetime(),
        viewingAccessUntil: z.iso.datetime().nullable(),
        lockedIds: z.array(z.guid()),
      }),
    },
    async ({ account, body: { artworkIds } }) => {
      const now = clock.now();
      const locked = new Set(artworkIds);
      for (const work of await findWorkAccess(db, artworkIds)) {
        const licensed = isLicensed(account, work);
        if (playsOnPhone(account, { licensed }, now)) locked.delete(work.id);
      }
      return {
        accessCheckedAt: new Date(now),
        viewingAccessUntil: account.viewingAccessUntil,
        lockedIds: [...locked],
      };
    },
  );
}
