import { AppState } from "react-native";
import Toast from "react-native-toast-message";
import { DAY, HOUR, MINUTE } from "../../core/clock.js";
import { createDownloadingPhone, eventually } from "../../test/app/downloadingPhone";
import { Refusal, sampleWork } from "../../test/app/memoryBackend";
import { files } from "../device/files";

jest.mock("expo-crypto", () => require("../../test/app/crypto"));

const [silk, tide] = ["Silk", "Tide"].map((title) =>
  sampleWork({ title, licensed: true, downloadBytes: 900 }),
);

let phone;
beforeEach(async () => {
  phone = await createDownloadingPhone([silk, tide]);
  await phone.download(silk, tide);
});
afterEach(() => phone.close());

const accessBecomes = (access) => eventually(() => expect(phone.access(silk)).toBe(access));

async function launchOfflineAfter(ms) {
  phone.setNetwork("none");
  phone.kill();
  phone.clock.jump(ms);
  await phone.launch();
}

test("a download plays on day 30, not on day 31, and again after one request", async () => {
  await launchOfflineAfter(30 * DAY - HOUR);
  expect(phone.access(silk)).toBe("ok");
  await launchOfflineAfter(2 * HOUR);
  expect(phone.access(silk)).toBe("lapsed");

  phone.backend.requests.length = 0;
  phone.setNetwork("cellular");
  await accessBecomes("ok");
  expect(phone.renewals()).toMatchObject([{ body: { artworkIds: ["Silk", "Tide"] } }]);
  expect(phone.media.rangeStarts).toEqual([]);
});

test("access is renewed at start and on coming to the front", async () => {
  const checkedJustNow = () =>
    eventually(() => expect(phone.shelf().index.Silk.accessCheckedAt).toBe(phone.clock.now()));
  phone.clock.jump(HOUR);
  AppState.addEventListener.mockClear();
  await phone.launch();
  await checkedJustNow();

  phone.clock.jump(HOUR);
  for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  await checkedJustNow();
});

test("viewing access that ends sooner than 30 days ends the download with it", async () => {
  phone.backend.user.viewingAccessUntil = new Date(phone.clock.now() + 3 * DAY).toISOString();
  await phone.launch();
  await phone.clock.advance(MINUTE);
  await launchOfflineAfter(2 * DAY);
  expect(phone.access(silk)).toBe("ok");
  await launchOfflineAfter(DAY);
  expect(phone.access(silk)).toBe("lapsed");
});

test("setting the clock back neither buys time nor revives a lapsed download", async () => {
  await launchOfflineAfter(30 * DAY - HOUR);
  phone.clockError = -20 * DAY;
  await phone.launch();
  phone.clock.jump(2 * HOUR);
  expect(phone.access(silk)).toBe("lapsed");

  phone.clockError = -29 * DAY;
  await phone.launch();
  expect(phone.access(silk)).toBe("lapsed");
});

test("opening the app warns only in the last five days", async () => {
  const show = jest.spyOn(Toast, "show").mockImplementation(() => {});
  await launchOfflineAfter(24 * DAY);
  await phone.clock.advance(MINUTE);
  expect(show).not.toHaveBeenCalled();

  await launchOfflineAfter(2 * DAY);
  await phone.clock.advance(MINUTE);
  expect(show.mock.lastCall[0].props.message).toMatch(/^2 downloads stop playing within five days/);
});

test("withdrawn access locks a download, offline too, and restoring it fetches nothing", async () => {
  phone.backend.user.tiers = [];
  await phone.launch();
  await accessBecomes("withdrawn");
  await launchOfflineAfter(HOUR);
  expect(phone.access(silk)).toBe("withdrawn");

  phone.backend.user.tiers = ["standard"];
  phone.setNetwork("wifi");
  await accessBecomes("ok");
  expect(phone.media.rangeStarts).toEqual([]);
});

test("a renewal that fails changes nothing, and is tried again", async () => {
  const { index } = phone.shelf();
  phone.backend.on("POST /downloads/renew", () => Promise.reject(new Refusal(500, "internal")));
  phone.backend.requests.length = 0;
  await phone.launch();
  await phone.clock.advance(1.5 * MINUTE);
  expect(phone.renewals()).toHaveLength(2);
  expect(phone.shelf().index).toEqual(index);
});

test("downloads outlive a 401, unseen and untouched by a second account", async () => {
  phone.backend.on("GET /players", () => Promise.reject(new Refusal(401, "unauthorized")));
  await expect(phone.services.api.get("/players")).rejects.toThrow();
  expect(phone.services.session.store.getState().user).toBeNull();

  await phone.signIn("jonas");
  expect(phone.services.downloads.count()).toBe(0);
  await phone.download(silk);
  await phone.services.downloads.removeAll();
  await phone.services.session.signOut();
  expect(await files.namesIn("downloads/jonas")).toEqual([]);

  await phone.signIn("mina");
  await phone.holds(silk);
  expect([phone.access(tide), phone.media.rangeStarts]).toEqual(["ok", []]);
});
