import AsyncStorage from "@react-native-async-storage/async-storage";
import { HOUR, MINUTE } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { createWeather } from "./weather";
import { placeOf } from "./whereabouts";

const SEOUL = { id: "1835848", name: "Seoul", lat: 37.566, lon: 126.978, tz: "Asia/Seoul" };
const HERE = { lat: 51.5, lon: -0.1 };

let clock, api, location, online, stop;

async function launch() {
  stop?.();
  const connection = { store: { getState: () => ({ online }) } };
  const session = { onAccountExit: () => () => {} };
  const weather = createWeather({ api, clock, time: clock, location, connection, session });
  await weather.restore();
  stop = weather.start();
  return weather;
}

const placeIn = (weather) => placeOf(weather.whereabouts.store.getState());
const samplesIn = (weather) =>
  Object.values(weather.store.getState().reports).map((report) => report.sample);

beforeEach(async () => {
  await AsyncStorage.clear();
  clock = createTestClock();
  online = true;
  api = { get: jest.fn(async () => ({ condition: "rain" })) };
  location = {
    permission: jest.fn(async () => "undetermined"),
    ask: jest.fn(async () => "granted"),
    position: jest.fn(async () => HERE),
  };
});

test("many watchers cause one request every 15 minutes, and none once they leave", async () => {
  const weather = await launch();
  const leave = [1, 2, 3].map(() => weather.watch(SEOUL));
  await clock.advance(14 * MINUTE);
  expect(api.get.mock.calls).toEqual([["/weather", { params: { city: SEOUL.id } }]]);

  await clock.advance(MINUTE);
  leave.forEach((stopWatching) => stopWatching());
  await clock.advance(HOUR);
  expect(api.get).toHaveBeenCalledTimes(2);
});

test("the sample and the 15 minutes outlast a restart", async () => {
  (await launch()).watch(SEOUL);
  await clock.advance(10 * MINUTE);

  const restarted = await launch();
  restarted.watch(SEOUL);
  await clock.advance(4 * MINUTE);
  expect(samplesIn(restarted)).toEqual([{ condition: "rain" }]);
  expect(api.get).toHaveBeenCalledTimes(1);
  await clock.advance(MINUTE);
  expect(api.get).toHaveBeenCalledTimes(2);
});

test("travelling does not speed up the asking", async () => {
  const weather = await launch();
  weather.watch(HERE)();
  await clock.advance(MINUTE);
  weather.watch({ lat: 51.7, lon: -0.4 });
  expect(api.get).toHaveBeenCalledTimes(1);
});

test("a refusal keeps the last sample and waits its 15 minutes", async () => {
  const weather = await launch();
  weather.watch(SEOUL);
  api.get.mockRejectedValue({ code: "weather_unavailable" });
  await clock.advance(29 * MINUTE);
  expect(api.get).toHaveBeenCalledTimes(2);
  expect(samplesIn(weather)).toEqual([{ condition: "rain" }]);
});

test("weather arrives within a minute of the connection coming back", async () => {
  const weather = await launch();
  api.get.mockRejectedValueOnce({ code: "unreachable" });
  weather.watch(SEOUL);
  online = false;
  await clock.advance(5 * MINUTE);
  expect(api.get).toHaveBeenCalledTimes(1);

  online = true;
  await clock.advance(MINUTE);
  expect(samplesIn(weather)).toEqual([{ condition: "rain" }]);
});

test("showing a piece never prompts for location", async () => {
  const weather = await launch();
  weather.watch(null);
  await clock.advance(HOUR);
  expect(location.ask).not.toHaveBeenCalled();
  expect(location.position).not.toHaveBeenCalled();
  expect(api.get).not.toHaveBeenCalled();
});

test("location denied leaves the chosen city, or else no place", async () => {
  const weather = await launch();
  location.ask.mockResolvedValue("denied");
  await weather.whereabouts.followDevice();
  expect(placeIn(weather)).toBeNull();

  weather.whereabouts.followCity(SEOUL);
  await weather.whereabouts.followDevice();
  expect(placeIn(await launch())).toEqual(SEOUL);
});

test("a lost fix keeps the last position, and a withdrawn permission forgets it", async () => {
  const weather = await launch();
  await weather.whereabouts.followDevice();
  weather.watch(HERE);
  location.permission.mockResolvedValue("granted");
  location.position.mockRejectedValue(new Error("No fix"));
  await clock.advance(15 * MINUTE);
  expect(placeIn(weather)).toEqual(HERE);

  location.permission.mockResolvedValue("blocked");
  await clock.advance(15 * MINUTE);
  expect(placeIn(weather)).toBeNull();
});

test("choosing a city stops all use of the device's position", async () => {
  const weather = await launch();
  location.permission.mockResolvedValue("granted");
  const locating = weather.whereabouts.followDevice();
  weather.whereabouts.followCity(SEOUL);
  await locating;
  weather.watch(SEOUL);
  await clock.advance(HOUR);
  expect(location.position).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem("oriel.whereabouts")).not.toContain("51.5");
});
