import { once } from "node:events";
import { createServer } from "node:net";

/** Holds a free port until `release()`, since PUBLIC_URL is needed before the server listens. */
export async function reservePort(wanted = 0) {
  const holder = createServer((socket) => socket.destroy());
  await once(holder.listen(wanted, "127.0.0.1"), "listening");
  holder.unref();
  return {
    port: holder.address().port,
    release: () => new Promise((resolve) => holder.close(resolve)),
  };
}

/** The settings of a server under test, as environment variables. */
export const testEnvironment = ({ databaseUrl, mediaDir, port }) => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  PORT: String(port),
  SIGNING_SECRET: "a signing secret that only tests use",
  PAYOUT_KEY: "a payout key that only the tests use",
  MEDIA_DIR: mediaDir,
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "Oriel <oriel@example.com>",
});
