import { randomUUID } from "node:crypto";
import { TELEVISION } from "../screens/walls.js";

const ACCOUNTS = ["no flag", "view", "screens", "artist"];
const ANYONE = ["no token", "made-up token", "unpaired device", "device", ...ACCOUNTS];

/**
 * One good call of every API route, for a venue from `makeVenues`, with the callers that it admits.
 * Written apart from the server's own definitions, so that each checks the other. Made in this
 * order, every call succeeds.
 */
export function everyRoute({ account, ids, wall, work, day, inviteToken, mediaUrl }) {
  const { email, password } = account;
  const pin = { pinDigest: "a".repeat(64) };
  const works = { name: "Lobby", artworkIds: [work.id, ids.draft], stayMinutes: 5 };
  const members = { name: "Upstairs", playerIds: [ids.player] };
  const show = { kind: "setContent", payload: { playlistId: ids.playlist } };
  const slot = { playlistId: ids.playlist, start: "13:00", end: "14:00", tz: "Asia/Seoul" };
  const target = { targetType: "group", targetId: ids.group };
  const totals = [{ artworkId: work.id, day, plays: 1, seconds: 30 }];
  const report = { version: "1.0.0", hasKey: true, update: null, faults: [] };

  const calls = [];
  function admit(callers, rows) {
    for (const [route, values = [], body] of rows) {
      const [method, pattern] = route.split(" ");
      const left = [...values];
      const url = pattern.replace(/:\w+/g, () => left.shift()) + left.join("");
      calls.push({ route, method, url, body, callers });
    }
  }

  admit(ANYONE, [
    ["GET /health"],
    ["GET /openapi.json"],
    ["POST /auth/login", [], { email, password }],
    ["POST /auth/forgot", [], { email }],
    ["POST /auth/invite/check", [], { token: inviteToken }],
    ["POST /auth/invite/accept", [], { token: inviteToken, password }],
    ["POST /devices", [], TELEVISION],
    ["GET /pictures/:mediaKey/:name", [work.mediaKey, "thumb.jpg"]],
    ["GET /media/:mediaKey/:name", [work.mediaKey, "wall.mp4", new URL(mediaUrl).search]],
  ]);
  admit(
    ["device", ...ACCOUNTS],
    [
      ["GET /artworks/:id/media", [ids.draft, "?kind=full&rendition=wall"]],
      ["GET /weather", ["?lat=48.1&lon=11.6"]],
      ["POST /plays", [], { counterId: randomUUID(), totals }],
    ],
  );
  admit(
    ["device"],
    [
      ["POST /devices/report", [], report],
      ["GET /releases/:version", ["latest"]],
      ["GET /releases/:version/bundle", ["1.1.0"]],
    ],
  );
  admit(
    ["artist"],
    [
      ["GET /artist/results"],
      ["GET /artist/works"],
      ["GET /artist/works/:id", [ids.draft]],
      ["GET /artist/settlements"],
      ["GET /artist/settlements/:id", [ids.settlement]],
    ],
  );
  admit(
    ["screens"],
    [
      ["POST /pairing", [], { code: wall.device.code, name: "Hall" }],
      ["GET /players", [`?ids=${ids.player}&groupId=${ids.group}`]],
      ["GET /players/:id", [ids.player]],
      ["PATCH /players/:id", [ids.player], { name: "Hall", storePlaylistIds: [ids.playlist] }],
      ["POST /players/:id/commands", [ids.player], show],
      ["GET /commands/:id", [ids.command]],
      ["GET /players/:id/admin", [ids.player]],
      ["GET /players/:id/admin/playlists", [ids.player]],
      ["PATCH /players/:id/admin", [ids.player], { offlinePlaylistId: ids.playlist }],
      ["DELETE /players/:id/admin/pin", [ids.player]],
      ["PUT /players/:id/admin/pin", [ids.player], pin],
      ["POST /players/:id/admin/unlock", [ids.player], pin],
      ["POST /players/:id/admin/pin/reset", [ids.player], { password }],
      ["GET /schedules", [`?playlistId=${ids.playlist}`]],
      ["POST /schedules", [], { ...target, ...slot, weekdays: [2] }],
      ["PATCH /schedules/:id", [ids.schedule], { ...slot, weekdays: [3] }],
      ["DELETE /schedules/:id", [ids.schedule]],
      ["GET /groups"],
      ["GET /groups/:id", [ids.group]],
      ["PATCH /groups/:id", [ids.group], members],
      ["POST /groups/:id/commands", [ids.group], show],
      ["GET /groups/:id/commands/:batchId", [ids.group, ids.groupCommand]],
      ["DELETE /groups/:id", [ids.group]],
      ["POST /groups", [], members],
      ["DELETE /players/:id", [ids.player]],
    ],
  );
  admit(
    ["view", "screens"],
    [
      ["GET /playlists"],
      ["POST /playlists", [], works],
      ["GET /playlists/:id", [ids.playlist]],
      ["PATCH /playlists/:id", [ids.playlist], works],
      ["POST /playlists/:id/items", [ids.playlist], { artworkId: ids.draft }],
      ["DELETE /playlists/:id/items/:artworkId", [ids.playlist, work.id]],
      ["DELETE /playlists/:id", [ids.playlist]],
    ],
  );
  admit(ACCOUNTS, [
    ["GET /artworks", ["?q=work"]],
    ["GET /artworks/:id", [ids.draft]],
    ["GET /cities"],
    ["POST /downloads/renew", [], { artworkIds: [work.id] }],
    ["GET /me"],
    ["PATCH /me", [], { displayName: "Ann", locale: "de" }],
    ["POST /me/password", [], { currentPassword: password, newPassword: password }],
    ["POST /auth/logout"],
    ["DELETE /me", [], { password }],
  ]);
  return calls;
}
