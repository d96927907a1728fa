import { fireEventAsync, screen } from "@testing-library/react-native";
import { serveMedia } from "../../../test/app/mediaServer";
import { sampleWork } from "../../../test/app/memoryBackend";
import { renderApp } from "../../../test/app/renderApp";
import { createTestClock } from "../../../test/clock";
import { files } from "../../device/files";

jest.mock("expo-crypto", () => require("../../../test/app/crypto"));

const works = [sampleWork({ title: "Silk", downloadBytes: 1_200_000 })];
const button = (name) => screen.findByRole("button", { name });
const press = async (name) => fireEventAsync.press(await button(name));

const openWork = (phoneFiles) =>
  renderApp({
    works,
    link: "artworks/Silk",
    parts: { files: phoneFiles },
    prepare: (backend) => serveMedia({ backend, works, clock: createTestClock() }),
  });

test("a work is downloaded with its size shown first, listed with its date, and deleted", async () => {
  await openWork({ ...files, freeBytes: async () => 500_000_000 });
  await press("Download");
  await press("Download 1.2 MB");
  await press("Downloaded");
  await press("Manage downloads");
  expect(await screen.findByText("500 MB free")).toBeOnTheScreen();
  expect(await button(/Plays offline until 9\sApr/)).toBeOnTheScreen();

  await press("Delete Silk");
  await press("Delete from this phone");
  expect(await screen.findByText("No downloads yet")).toBeOnTheScreen();
  expect(await files.namesIn("downloads/mina")).toEqual([]);
});

test("too little space is said before starting", async () => {
  await openWork({ ...files, freeBytes: async () => 40_000_000 });
  await press("Download");
  expect(await screen.findByText("Not enough space. Free up 61 MB first.")).toBeOnTheScreen();
  expect(await button("Download 1.2 MB")).toBeDisabled();
});

test("a device that cannot store files is offered no download", async () => {
  await openWork({ supported: false });
  await button("Add to playlist");
  expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
});
