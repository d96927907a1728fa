import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, Paths } from "expo-file-system";
import { HOUR, MINUTE } from "../../core/clock.js";
import { createDownloadingPhone, eventually } from "../../test/app/downloadingPhone";
import { sampleWork } from "../../test/app/memoryBackend";
import { PIECE_BYTES } from "./transferWork";

jest.mock("expo-crypto", () => require("../../test/app/crypto"));

const HALF = 2 * PIECE_BYTES;
const work = (title, fields) =>
  sampleWork({ title, licensed: true, downloadBytes: 900, ...fields });
const long = work("Long", { downloadBytes: 4 * PIECE_BYTES - 7 });
const [silk, tide] = [work("Silk"), work("Tide")];
const piece = work("Patio", { type: "realtime", downloadBytes: 0 });
const premium = work("Koi", { accessTier: "premium", licensed: false });

let phone;
beforeEach(async () => (phone = await createDownloadingPhone([long, silk, tide, piece, premium])));
afterEach(() => phone.close());

const piecesFetched = () => phone.media.rangeStarts.map((start) => start / PIECE_BYTES);
const activity = () => phone.downloads().activity.getState();
const failsWith = (problem) =>
  eventually(() => expect(phone.shelf().queue).toMatchObject([{ status: "failed", problem }]));

/** Starts the long work, and stalls the request for its second half until that is called off. */
async function fetchHalf() {
  const stalled = new Promise((reached) => {
    phone.media.beforeRange = (start) => start === HALF && new Promise(() => reached());
  });
  await phone.downloads().add([long]);
  await stalled;
  phone.media.beforeRange = () => {};
}

test("killed at 50%, a download is unfinished, and resumes from the bytes that it has", async () => {
  await fetchHalf();
  phone.backend.reachable = false;
  await phone.launch();
  await phone.downloads().checkAll();
  expect(phone.shelf().index).toEqual({});
  expect(activity().received).toEqual({ Long: HALF });

  phone.setNetwork("wifi");
  await phone.holds(long);
  expect(piecesFetched()).toEqual([0, 1, 2, 3]);
});

test("a link that expires midway is replaced, and no byte is fetched twice", async () => {
  phone.media.beforeRange = jest
    .fn()
    .mockReturnValueOnce()
    .mockImplementationOnce(() => phone.clock.jump(2 * HOUR));
  await phone.downloads().add([long]);
  await phone.holds(long);
  expect(phone.media.beforeRange).toHaveBeenCalledTimes(5);
  expect(piecesFetched()).toEqual([0, 1, 2, 3]);
});

test("a paused download lets the next one by, and stays paused through a restart", async () => {
  await fetchHalf();
  phone.downloads().pause([long.id]);
  await phone.launch();
  await phone.download(silk);
  expect(phone.shelf().queue).toMatchObject([{ artworkId: long.id, status: "paused" }]);

  phone.downloads().resume([long.id]);
  await phone.holds(long);
  expect(piecesFetched()).toEqual([2, 3]);
});

test("leaving Wi-Fi stops a download until the Wi-Fi-only switch is off", async () => {
  await fetchHalf();
  phone.setNetwork("cellular");
  await phone.clock.advance(MINUTE);
  expect([activity().activeId, piecesFetched()]).toEqual([null, [0, 1]]);

  phone.services.downloads.setWifiOnly(false);
  await phone.holds(long);
});

test("cancelling removes what had arrived, and the work can be asked for again at once", async () => {
  await fetchHalf();
  phone.downloads().remove([long.id]);
  await Promise.all([phone.downloads().add([long]), phone.downloads().add([long])]);
  await phone.holds(long);
  expect(piecesFetched()).toEqual([0, 1, 0, 1, 2, 3]);
});

test("a locked work is never fetched, even when the app's record of it is out of date", async () => {
  await phone.downloads().add([premium, piece]);
  await phone.holds(piece);
  expect(phone.shelf().queue).toEqual([]);

  await phone.downloads().add([{ ...premium, licensed: true }]);
  await failsWith("locked");
  expect(piecesFetched()).toEqual([]);
});

test("a file that arrives damaged never enters the index, and Retry fetches it afresh", async () => {
  phone.media.inTransit = (bytes) => bytes.reverse();
  await phone.downloads().add([silk]);
  await failsWith("damaged");
  expect(phone.shelf().index).toEqual({});

  phone.media.inTransit = (bytes) => bytes;
  phone.downloads().resume([silk.id]);
  await phone.holds(silk);
});

test("a server that keeps failing is tried five times", async () => {
  phone.media.beforeRange = jest.fn().mockRejectedValue(new Error("response has status 500"));
  await phone.downloads().add([silk]);
  await phone.clock.advance(5 * MINUTE);
  await failsWith("interrupted");
  expect(phone.media.beforeRange).toHaveBeenCalledTimes(5);
});

test("a disk that fills midway loses nothing, and the download goes on once there is room", async () => {
  await phone.download(silk);
  const free = jest.spyOn(Paths, "availableDiskSpace", "get");
  phone.media.beforeRange = (start) => {
    if (start < HALF) return;
    free.mockReturnValue(0);
    throw new Error("No space left on device");
  };
  await phone.downloads().add([long]);
  await failsWith("noSpace");
  await phone.launch();
  await phone.holds(silk);

  free.mockRestore();
  phone.media.beforeRange = () => {};
  phone.downloads().resume([long.id]);
  await phone.holds(long);
  expect(piecesFetched()).toEqual([0, 1, 2, 3]);
});

test("one file truncated and another deleted are noticed, not ready, and fetched again", async () => {
  await phone.download(silk, tide);
  phone.videoOf(silk).write((await phone.videoOf(silk).bytes()).slice(0, 300));
  phone.videoOf(tide).delete();
  phone.setNetwork("none");
  await phone.launch();
  await phone.clock.advance(MINUTE);
  expect(phone.shelf().index).toEqual({});
  expect(phone.shelf().queue).toMatchObject([{ repair: true }, { repair: true }]);

  phone.setNetwork("wifi");
  await phone.holds(silk);
  await phone.holds(tide);
  expect(phone.media.rangeStarts).toEqual([300, 0]);
});

test("a file that will not play is fetched again only if its content has changed", async () => {
  await phone.download(silk, tide);
  phone.videoOf(silk).write(new Uint8Array(silk.downloadBytes));
  await phone.services.downloads.recheck(tide.id);
  await phone.services.downloads.recheck(silk.id);
  await phone.holds(silk);
  expect(phone.media.rangeStarts).toEqual([0]);
});

test("a corrupt index is rebuilt from the stored files without downloading again", async () => {
  await phone.download(silk);
  const stored = await AsyncStorage.getItem("oriel.downloads");
  await AsyncStorage.setItem("oriel.downloads", stored.slice(0, 20));
  await phone.launch();
  await phone.clock.advance(MINUTE);
  await phone.holds(silk);
  expect(phone.media.rangeStarts).toEqual([]);
});

test("a download still opens after the documents folder has moved", async () => {
  await phone.download(silk);
  phone.setNetwork("none");
  const moved = new Directory(Paths.cache, "after-update");
  moved.create();
  await new Directory(Paths.document, "downloads").move(moved);
  const documents = jest.spyOn(Paths, "document", "get").mockReturnValue(moved);

  await phone.launch();
  await phone.downloads().open([silk.id]);
  expect(activity().opened.Silk.uri).toMatch(/after-update\/downloads\/mina\/Silk\/video.mp4$/);
  await phone.holds(silk);
  documents.mockRestore();
});
