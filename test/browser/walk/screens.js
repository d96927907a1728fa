import { command, makeGroup, switchOff } from "../../screens/walls.js";
import { ALWAYS, schedule, scriptedWall } from "../screens/helpers.js";

/** A scheduled group of two, one offline and one showing something by hand, and a blank screen. */
export async function prepare(world) {
  const { t, account, works } = world;
  const pair = (name) => scriptedWall(t, account, { name, tz: "Asia/Seoul" });
  const [atrium, terrace, blank] = [
    await pair("Atrium"),
    await pair("Terrace"),
    await pair("Loft"),
  ];
  const group = await makeGroup(account, [atrium, terrace], "Ground floor");
  const playlist = await t.make.playlist(account, { name: "Mornings", works });

  await schedule(account, group, playlist, { ...ALWAYS, tz: "Asia/Seoul" });
  const entry = await schedule(account, atrium, playlist, { tz: "Asia/Seoul" });
  await command(account, atrium, "pause");
  await switchOff(account, terrace);
  world.venue = { atrium, terrace, blank, group, playlist, entry };
}

const screenPath = (name) => (world) => `/screens/${world.venue[name].id}`;
const groupPath = ({ venue }) => `/groups/${venue.group.id}`;
const playlistPath = ({ venue }) => `/playlists/${venue.playlist.id}`;
const weekPath = ({ venue }) => `/schedules/player/${venue.atrium.id}`;
const entryPath = (world) => `${weekPath(world)}/entry?id=${world.venue.entry.id}`;

/** Taps, in turn, the buttons whose names hold these strings. */
const tapping =
  (...keys) =>
  async (phone, t) => {
    for (const key of keys)
      await phone.page
        .getByRole("button", { name: t(key) })
        .first()
        .click();
  };

const showing = (key, values) => (phone, t) => phone.text(t(key, values)).first();

export const stops = [
  { name: "screens", path: () => "/screens", ready: (phone) => phone.text("Ground floor") },
  { name: "pair", path: () => "/pair", ready: showing("screens.pair.scan") },
  {
    name: "name a screen",
    path: ({ venue }) => `/pair?code=${venue.blank.device.code}`,
    open: (phone, t) => phone.tap(t("screens.pair.action")),
    ready: showing("screens.pair.paired"),
  },
  { name: "screen detail", path: screenPath("atrium"), ready: showing("screens.resumeSchedule") },
  { name: "offline screen", path: screenPath("terrace"), ready: showing("screens.isOffline") },
  { name: "new screen", path: screenPath("blank"), ready: showing("screens.content.offers") },
  {
    name: "choose content",
    path: screenPath("atrium"),
    open: tapping("screens.content.choose"),
    ready: (phone, t) => phone.radio(t("screens.content.works")),
  },
  {
    name: "store a playlist",
    path: screenPath("atrium"),
    open: tapping("screens.storage.store"),
    ready: (phone) => phone.page.getByRole("checkbox").first(),
  },
  {
    name: "unpair",
    path: screenPath("atrium"),
    open: tapping("common.more", "screens.unpair.action"),
    ready: showing("screens.unpair.message"),
  },
  {
    name: "send to screen",
    path: playlistPath,
    open: tapping("artwork.sendToScreen"),
    ready: (phone) => phone.text("Ground floor"),
  },
  {
    name: "group detail",
    path: groupPath,
    open: (phone, t) => phone.tap(t("common.next")),
    ready: showing("common.retry"),
  },
  {
    name: "delete a group",
    path: groupPath,
    open: tapping("common.more", "groups.delete.action"),
    ready: showing("groups.delete.message"),
  },
  {
    name: "new group",
    path: ({ venue }) => `/edit-group?playerId=${venue.atrium.id}`,
    ready: (phone) => phone.page.getByRole("checkbox").first(),
  },
  { name: "week", path: weekPath, ready: showing("schedules.fromGroup", { name: "Ground floor" }) },
  {
    name: "day",
    path: (world) => `${weekPath(world)}/day`,
    ready: (phone) => phone.page.getByRole("radio", { checked: true }),
  },
  { name: "schedule editor", path: entryPath, ready: showing("schedules.duplicate") },
  {
    name: "midnight split",
    path: (world) => `${weekPath(world)}/entry?weekday=0&start=22:00&end=10:00`,
    ready: showing("schedules.split.action"),
  },
  {
    name: "time zones",
    path: entryPath,
    open: tapping("schedules.zone"),
    ready: (phone, t) => phone.field(t("schedules.searchZone")),
  },
];
