import { resultFormats } from "../../core/resultFormats.js";
import { findArtistAccounts } from "../accounts/queries.js";
import { translator } from "../i18n.js";
import { sendMail } from "../mail/sendMail.js";
import { maskAccount } from "../payouts/profileInput.js";

/**
 * Writes to each of the artist's accounts in its language. What the mail tells of has already
 * happened, so this answers a line for each failure instead of throwing.
 */
async function mailArtist({ db, mailer, settings }, artistId, write) {
  const failures = [];
  for (const { email, locale } of await findArtistAccounts(db, artistId)) {
    const t = translator(locale);
    const { subject, paragraphs } = write(t, resultFormats(locale, t));
    await sendMail(mailer, {
      to: email,
      locale,
      subject,
      paragraphs: paragraphs.filter(Boolean),
      action: { label: t("artist.openStudio"), url: settings.studioUrl },
    }).catch((error) => failures.push(`The mail to ${email} was not sent: ${error.message}`));
  }
  return failures;
}

export const mailDecision = (services, { artistId, title, reviewStatus, reviewReason }) =>
  mailArtist(services, artistId, (t) => ({
    subject: t(`artistMail.reviewSubject.${reviewStatus}`, { title }),
    paragraphs: [
      t(`artist.reviewHelp.${reviewStatus}`),
      reviewReason && t("artist.reason", { reason: reviewReason }),
    ],
  }));

export const mailStatement = (services, statement) =>
  mailArtist(services, statement.artistId, (t, format) => ({
    subject: t("artistMail.statementSubject", { month: format.month(statement.period) }),
    paragraphs: [
      t("artistMail.statement", {
        amount: format.money(statement.amountMinor, statement.currency),
        pool: format.money(statement.poolMinor, statement.currency),
        percent: format.percent(statement.seconds / statement.totalSeconds),
      }),
    ],
  }));

export const mailPayoutChange = (services, { artistId, email }, profile) =>
  mailArtist(services, artistId, (t) => ({
    subject: t("artistMail.payoutSubject"),
    paragraphs: [
      t("artistMail.payout", { email, account: maskAccount(profile.account) }),
      t("artistMail.payoutWarning"),
    ],
  }));
