import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";
import { createMemoryBackend } from "../../test/app/memoryBackend";
import { createTestParts } from "../../test/app/renderApp";
import { createTestClock } from "../../test/clock.js";
import { playlistsKey } from "../api/playlists";
import { createServices } from "./createServices";

const SEOUL = { id: "1835848", name: "Seoul", lat: 37.566, lon: 126.978, tz: "Asia/Seoul" };

let clock, backend, parts, services, stopServices;

async function launchApp(overrides) {
  stopServices?.();
  services = createServices({ ...parts, ...overrides });
  await services.restore();
  stopServices = services.start();
  await clock.advance(0);
}

async function signInAs(id) {
  backend.user.id = id;
  await services.session.begin({ token: `token-${id}`, user: { ...backend.user } });
  await clock.advance(0);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  clock = createTestClock();
  backend = createMemoryBackend({ clock });
  parts = createTestParts({ clock, backend });
  await launchApp();
  await signInAs("mina");
});

afterEach(() => {
  stopServices();
  stopServices = null;
});

test("cached playlists are restored for the account that stored them", async () => {
  services.serverData.client.setQueryData(playlistsKey, [{ name: "Evenings" }]);
  await launchApp();
  expect(services.serverData.client.getQueryData(playlistsKey)).toEqual([{ name: "Evenings" }]);
});

test("cached playlists are not restored for a second account", async () => {
  services.serverData.client.setQueryData(playlistsKey, [{ name: "Evenings" }]);
  await signInAs("joon");
  expect(services.serverData.client.getQueryData(playlistsKey)).toBeUndefined();
  await launchApp();
  expect(services.serverData.client.getQueryData(playlistsKey)).toBeUndefined();
});

test("a second account does not inherit the weather location", async () => {
  services.weather.whereabouts.followCity(SEOUL);
  await signInAs("joon");
  expect(services.weather.whereabouts.store.getState().city).toBeNull();
});

test("a language selected offline is not saved to the next account", async () => {
  backend.reachable = false;
  await services.language.choose("ko");
  await services.session.signOut();
  backend.reachable = true;
  await signInAs("joon");
  expect(backend.user.locale).toBe("en");
});

test("switching accounts revokes the previous token", async () => {
  await signInAs("joon");
  const logout = backend.requests.find(({ line }) => line === "POST /auth/logout");
  expect(logout.headers.Authorization).toBe("Bearer token-mina");
});

test("an unreadable keychain leads to sign-in", async () => {
  const read = () => Promise.reject(new Error("Could not decrypt the value"));
  await launchApp({ tokens: { ...parts.tokens, read } });
  expect(services.session.store.getState().user).toBeNull();
});

test("the app goes offline when the health check times out too", async () => {
  const httpAdapter = (config) =>
    Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT, config));
  await launchApp({ httpAdapter });
  expect(services.connection.store.getState().online).toBe(false);
});
