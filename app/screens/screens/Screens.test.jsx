import { act, fireEvent, screen } from "@testing-library/react-native";
import { DAY, SECOND } from "../../../core/clock.js";
import { BLANK_STATE } from "../../../core/programme.js";
import { SILENCE_MS } from "../../../core/protocol.js";
import { Refusal, listOf, sampleWork } from "../../../test/app/memoryBackend";
import { renderApp } from "../../../test/app/renderApp";
import { TEST_START } from "../../../test/clock.js";

jest.mock("expo-camera", () => {
  const { View } = require("react-native");
  const permission = [{ granted: true, status: "granted" }, jest.fn(), jest.fn()];
  return {
    useCameraPermissions: () => permission,
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

const silk = sampleWork({ title: "Silk", licensed: true });
const mornings = {
  id: "mornings",
  name: "Mornings",
  covers: [silk],
  itemCount: 1,
  playableCount: 1,
};
const entry = {
  id: "entry",
  targetType: "group",
  targetId: "ground",
  targetName: "Ground floor",
  playlistId: "mornings",
  playlistName: "Mornings",
  weekdays: [3],
  start: "09:00",
  end: "12:00",
  tz: "UTC",
};
const hall = {
  id: "hall",
  name: "Hall",
  model: "Television",
  osType: "generic",
  osVersion: "1.0",
  capabilities: ["groups", "schedules", "offline", "rotation"],
  status: "playing",
  nowPlaying: silk.id,
  nowPlayingArtwork: silk,
  sound: false,
  label: true,
  tz: "UTC",
  lastSeen: new Date(TEST_START - 2 * DAY).toISOString(),
  groupId: "ground",
  groupName: "Ground floor",
  storePlaylistIds: [],
  storage: { artworkIds: [], full: true },
  state: {
    ...BLANK_STATE,
    access: { accessCheckedAt: TEST_START, viewingAccessUntil: TEST_START + DAY },
    artworks: { Silk: silk },
    playlists: { mornings: { ...mornings, artworkIds: ["Silk"] } },
    schedules: [entry],
  },
};
const ground = {
  id: "ground",
  name: "Ground floor",
  playerIds: ["hall"],
  onlineCount: 1,
  scheduleCount: 1,
  previews: [hall],
};

const tap = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const refuse = () => Promise.reject(new Refusal(503, "unavailable"));

function openVenue(link, { prepare, parts } = {}) {
  return renderApp({
    link,
    parts,
    access: { screens: true },
    works: [silk],
    prepare(backend) {
      backend.playlists.push(mornings);
      backend.on("GET /players", () => listOf([hall]));
      backend.on("GET /players/hall", () => hall);
      backend.on("GET /groups", () => listOf([ground]));
      backend.on("GET /groups/ground", () => ground);
      backend.on("GET /schedules", () => listOf([entry]));
      backend.on("POST /pairing", () => hall);
      prepare?.(backend);
    },
  });
}

test("Screens leads to a group, its week, a day and the editor", async () => {
  const { services } = await openVenue("screens");
  await tap(/1 of 1 online · Mornings until 12:00/);
  await see("Hall · Playing · 1 of 1 in Mornings");
  await tap("Choose screens");
  expect(await screen.findByRole("checkbox", { name: /Hall/ })).toBeChecked();
  await tap("Back");

  await tap(/Schedules/);
  await see("Now: Mornings until 12:00");
  await tap("Wednesday");
  await tap("Add entry at 12:00");
  fireEvent(screen.UNSAFE_getAllByProps({ tapToSeek: true })[0], "valueChange", 11 * 60);
  await see("Overlaps Mornings (Wed · 09:00–12:00)");
  expect(services.crashes.report).not.toHaveBeenCalled();
});

test("Screen Detail stops saying Playing when the wall reports no playback", async () => {
  const idleHall = { ...hall, status: "online", nowPlaying: null };
  const { clock } = await openVenue("screens/hall", {
    prepare: (backend) => backend.on("GET /players/hall", () => idleHall),
  });
  await see("Playing · 1 of 1 in Mornings");
  await act(() => clock.advance(5 * SECOND));
  await see("Online");
});

test("the camera's sightings of one code make one request, and other QR codes none", async () => {
  const { backend } = await openVenue("pair");
  const { onBarcodeScanned } = (await screen.findByTestId("camera")).props;
  act(() => onBarcodeScanned({ data: "https://example.com/menu" }));
  await see("That QR code isn't from an Oriel screen");

  await act(async () => {
    for (let sighting = 0; sighting < 30; sighting += 1) {
      onBarcodeScanned({ data: "oriel://pair?code=K7RM4XQ2" });
    }
  });
  await tap("Done");
  await see("On the schedule of Ground floor");
  await see("This screen has run out of space");
  const pairings = backend.requests.filter(({ line }) => line === "POST /pairing");
  expect(pairings.map(({ body }) => body)).toEqual([{ code: "K7RM4XQ2" }]);
});

test("a switch that could not be saved goes back and offers Retry", async () => {
  await openVenue("screens/hall", {
    prepare: (backend) => backend.on("PATCH /players/hall", refuse),
  });
  fireEvent.press(await screen.findByRole("switch", { name: "Sound" }));
  await see("Retry");
  expect(await screen.findByRole("switch", { name: "Sound", checked: false })).toBeOnTheScreen();
});

test("a list that failed to load says why, and Retry loads it", async () => {
  const { backend } = await openVenue("screens", {
    prepare: ({ on }) => on("GET /players", refuse),
  });
  await see(/^The server is having trouble/);
  backend.on("GET /players", () => listOf([hall]));
  await tap("Retry");
  await see("Hall");
});

test("an event refreshes only the rows that it names, and a silent socket is replaced", async () => {
  const sockets = [];
  const openSocket = () => sockets[sockets.push({ send() {}, close() {} }) - 1];
  const { backend, clock } = await openVenue("screens", { parts: { openSocket } });
  await see("Hall");

  const asked = jest.fn(() => listOf([{ ...hall, status: "offline" }]));
  backend.on("GET /players", asked);
  act(() => sockets[0].onmessage({ data: '{"type":"changed","playerIds":["hall","unlisted"]}' }));
  await see("Offline · seen 2 days ago");
  expect(asked.mock.calls.map(([{ query }]) => query.ids)).toEqual(["hall"]);

  await act(() => clock.advance(SILENCE_MS + SECOND));
  expect(sockets).toHaveLength(2);
});
