import { DAY, HOUR, SECOND } from "../../../core/clock.js";
import { insertDevice } from "../../../server/devices/queries.js";
import { insertGroup, storeMembers } from "../../../server/groups/queries.js";
import { insertPlayer } from "../../../server/players/queries.js";
import { listPlaylists } from "../../../server/playlists/queries.js";
import { storeSchedule } from "../../../server/schedules/queries.js";
import { randomToken } from "../../../server/tokens.js";
import { LOCAL_ZONE, SAMPLE_SCREENS } from "../../players/sampleScreens.js";

const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];

const WEEK = [
  { playlist: "Mornings", weekdays: WORKDAYS, start: "08:00", end: "12:00" },
  { playlist: "Paper and ink", weekdays: WORKDAYS, start: "12:00", end: "17:00" },
  { playlist: "Weekends", weekdays: WEEKEND, start: "10:00", end: "18:00" },
  { playlist: "After dark", weekdays: [0, ...WORKDAYS, 6], start: "19:00", end: "24:00" },
];

function playbackOf(playlistId, paused, now) {
  const content = { playlistId, anchor: now - HOUR };
  const pausedAt = content.anchor + 9 * SECOND;
  const hold = paused ? { ...content, pausedAt, since: pausedAt, over: null, until: null } : null;
  return { content, hold, scheduleAnchors: [] };
}

async function seedScreen(db, screen, { ownerId, playlist, now }) {
  const { deviceId, name, fit = "contain", rotation = 0, paused } = screen;
  const device = await insertDevice(db, { ...screen.device, token: randomToken() }, now - 2 * HOUR);
  await db.run("UPDATE devices SET id = $2, tz = $3, now_playing = $4 WHERE id = $1", [
    device.id,
    deviceId,
    LOCAL_ZONE,
    playlist.artworkIds[0],
  ]);
  const { id } = await insertPlayer(
    db,
    { deviceId, ownerId, name, tz: LOCAL_ZONE },
    now - 90 * DAY,
  );
  await db.run("UPDATE players SET fit = $2, rotation = $3, playback = $4 WHERE id = $1", [
    id,
    fit,
    rotation,
    playbackOf(playlist.id, paused, now),
  ]);
  return { ...screen, id };
}

async function seedVenue(db, screens, { ownerId, now }) {
  const playlists = await listPlaylists(db, ownerId, { limit: 100 });
  const named = (name) => playlists.find((playlist) => playlist.name === name);

  const players = [];
  for (const screen of screens) {
    players.push(await seedScreen(db, screen, { ownerId, playlist: named(screen.shows), now }));
  }
  const members = players.filter((player) => player.group);
  const group = await insertGroup(db, ownerId, members[0].group);
  await storeMembers(
    db,
    group.id,
    members.map(({ id }) => id),
  );

  const boxes = players.filter(({ device }) => device.osType === "vendorOS");
  const targets = [
    { targetType: "group", targetId: group.id },
    ...boxes.map(({ id }) => ({ targetType: "player", targetId: id })),
  ];
  for (const target of targets) {
    for (const { playlist, ...times } of WEEK) {
      const entry = { ...target, ...times, playlistId: named(playlist).id, tz: LOCAL_ZONE };
      await storeSchedule(db, ownerId, entry);
    }
  }
}

export async function seed({ db, clock, accounts }) {
  for (const login of ["all", "screens"]) {
    const screens = SAMPLE_SCREENS.filter((screen) => screen.login === login);
    await seedVenue(db, screens, { ownerId: accounts[login].id, now: clock.now() });
  }
}
