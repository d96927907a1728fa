import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP server on loopback that delivers nothing and keeps every message, newest first. */
export async function startMailbox() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, _session, done) {
      simpleParser(stream).then(({ messageId, to, subject, text, html, date }) => {
        messages.unshift({ id: messageId, to: to?.text, subject, text, html, date });
        done();
      }, done);
    },
  });
  smtp.on("error", (error) => console.error(`Mailbox: ${error.message}`));
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  return {
    messages,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
