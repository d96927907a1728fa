import { DAY } from "../../../core/clock.js";
import { hashPassword } from "../../../server/accounts/passwords.js";
import { insertAccount, storePasswordHash } from "../../../server/accounts/queries.js";
import { findOrCreateArtist } from "../../../server/catalogue/artists.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../logins.js";
import { SAMPLE_WORKS } from "../sampleWorks.js";

const YEAR = 365 * DAY;

export async function seed({ db, clock }) {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const artistNames = [...new Set(SAMPLE_WORKS.map((work) => work.artist))];
  const viewingAccessUntil = new Date(clock.now() + YEAR);

  for (const login of Object.values(TEST_LOGINS)) {
    const artist = login.access.artist ? await findOrCreateArtist(db, artistNames.shift()) : null;
    const fields = { ...login, viewingAccessUntil, artistId: artist?.id };
    const account = await insertAccount(db, fields, clock.now() - 2 * YEAR);
    await storePasswordHash(db, account.id, passwordHash);
  }
}
