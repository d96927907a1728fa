import { Eta } from "eta";
import { inviteTokenInput } from "../../core/accounts.js";
import { chooseLanguage } from "../../core/languages.js";
import { translator } from "../i18n.js";
import { findPasswordLink } from "./passwordLinks.js";

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Mail programs don't follow an app's own scheme, so a mailed link leads here first. */
export function addInvitePage({ app, db, clock }) {
  app.get("/invite", async (request, response) => {
    const token = inviteTokenInput.safeParse(request.query).data?.token;
    const link = token && (await findPasswordLink(db, token, clock.now()));
    const locale = link?.locale ?? chooseLanguage(request.acceptsLanguages());
    const appUrl = link && `oriel://invite?token=${token}`;
    // Imported on first use, to keep it out of the server's startup time.
    const QRCode = await import("qrcode");
    const qrCode = link && (await QRCode.toString(appUrl, { type: "svg", margin: 3 }));

    response.status(link ? 200 : 410).set("Cache-Control", "no-store");
    response.send(
      templates.render("invitePage", { t: translator(locale), locale, link, appUrl, qrCode }),
    );
  });
}
