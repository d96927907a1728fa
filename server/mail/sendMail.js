import { Eta } from "eta";

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Sends translated text in Oriel's one mail layout. `action` is `{ label, url }`. */
export function sendMail(mailer, { to, locale, subject, paragraphs, action, footnote }) {
  const text = [...paragraphs, action && `${action.label}\n${action.url}`, footnote];
  return mailer.send({
    to,
    subject,
    text: `${text.filter(Boolean).join("\n\n")}\n`,
    html: templates.render("letter", { locale, subject, paragraphs, action, footnote }),
  });
}
