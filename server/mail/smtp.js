import { createTransport } from "nodemailer";

/** The mailer that the server is handed: `send({ to, subject, text, html })`. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(smtpUrl, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}
