import { randomUUID } from "node:crypto";
import { DAY, HOUR } from "../../core/clock.js";
import { CAPABILITIES } from "../../core/players.js";
import { createPublisher } from "../os/publisher.js";
import { command, makeGroup, pairWall } from "../screens/walls.js";
import { created } from "./client.js";
import { mailedToken } from "./mail.js";

const password = "a password for every route";

async function watchFor(seconds, viewer, works, now) {
  const day = new Date(now).toISOString().slice(0, 10);
  const totals = works.map(({ id }) => ({ artworkId: id, day, plays: 1, seconds }));
  await created(viewer.api.post("/plays", { counterId: randomUUID(), totals }));
  return day;
}

async function furnish(t, account, work) {
  const playlist = await t.make.playlist(account, { works: [work] });
  const wall = await pairWall(t, account, { osType: "vendorOS", capabilities: CAPABILITIES });
  const group = await makeGroup(account, [wall]);
  const records = {
    playlist,
    player: wall,
    group,
    schedule: await t.make.schedule(account, { screen: wall, playlist }),
    command: await created(command(account, wall, "play")),
    groupCommand: await created(command(account, group, "play")),
    draft: await t.make.artwork({ artistId: account.artistId, reviewStatus: "pending" }),
    settlement: (await created(account.api.get("/artist/settlements"))).items[0],
  };

  const storage = { artworkIds: [work.id], current: null, full: false, usedBytes: 1 };
  wall.send({ type: "status", status: "online", nowPlaying: null, storage });
  await wall.flush();
  return {
    wall,
    ids: Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id])),
  };
}

/**
 * Accounts with every flag, each with one record of every kind that belongs to an account: their
 * ids are in `ids`. Beside those is whatever else some route needs in order to succeed.
 */
export async function makeVenues(t, count) {
  const accounts = [];
  const works = [];
  while (accounts.length < count) {
    accounts.push(await t.make.account({ access: ["view", "screens", "artist"], password }));
    works.push(await t.make.artwork({ artistId: accounts.at(-1).artistId }));
  }

  const viewer = await t.make.account();
  t.clock.jump(HOUR);
  const day = await watchFor(60, viewer, works, t.clock.now());
  await t.stop();
  t.clock.jump(31 * DAY);
  await t.start();
  await t.admin("settle", day.slice(0, 7), "--pool", "100", "--currency", "EUR");
  await (await createPublisher(t)).publish("1.1.0");
  await t.admin("invite", "invited@example.com");

  const [work] = works;
  const inviteToken = mailedToken(t.mailbox, "invited@example.com");
  const { url: mediaUrl } = await created(viewer.api.get(`/artworks/${work.id}/media`));
  const shared = { work, day, inviteToken, mediaUrl };
  return Promise.all(
    accounts.map(async (account) => ({ ...shared, account, ...(await furnish(t, account, work)) })),
  );
}
