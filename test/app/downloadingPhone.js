import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { files } from "../../app/device/files";
import { createServices } from "../../app/services/createServices";
import { accessOf } from "../../core/downloads.js";
import { createTestClock } from "../clock.js";
import { serveMedia } from "./mediaServer.js";
import { createMemoryBackend } from "./memoryBackend.js";
import { createTestParts } from "./renderApp.jsx";

export const eventually = (check) => waitFor(check, { interval: 5 });

/**
 * The app's services without its screens, on the real `device/files` over Expo's in-memory file
 * system. `launch()` again is a kill and a fresh start: only what was stored carries over.
 */
export async function createDownloadingPhone(works) {
  await Promise.all([AsyncStorage.clear(), files.removeFolder("downloads")]);
  const clock = createTestClock();
  const backend = createMemoryBackend({ clock, works });
  const parts = createTestParts({ clock, backend });
  let tellNetwork;
  let stop;

  const phone = {
    clock,
    backend,
    media: serveMedia({ backend, clock, works }),
    /** How far the phone's own clock is set from the true time. */
    clockError: 0,

    async launch() {
      phone.kill();
      const watch = (listener) => parts.network.watch((tellNetwork = listener));
      const ownClock = { ...clock, now: () => clock.now() + phone.clockError };
      phone.services = createServices({ ...parts, files, clock: ownClock, network: { watch } });
      await phone.services.restore();
      stop = phone.services.start();
      await clock.advance(0);
    },
    kill() {
      stop?.();
      stop = null;
    },
    setNetwork(kind) {
      backend.reachable = kind !== "none";
      tellNetwork({ connected: backend.reachable, wifi: kind === "wifi" });
    },
    signIn: (id) =>
      phone.services.session.begin({ token: id, user: { ...Object.assign(backend.user, { id }) } }),

    downloads: () => phone.services.downloads.of(backend.user.id),
    shelf: () => phone.downloads().select(phone.services.downloads.store.getState()),
    access: ({ id }) => accessOf(phone.shelf().index[id], phone.services.time.now()),
    videoOf: ({ id }) => new File(Paths.document, "downloads", backend.user.id, id, "video.mp4"),
    renewals: () => backend.requests.filter(({ line }) => line === "POST /downloads/renew"),

    /** Waits until a work is in the index, and checks its file against the server's. */
    async holds(work) {
      await eventually(() => expect(phone.shelf().index).toHaveProperty([work.id]));
      if (work.type !== "video") return;
      expect(phone.media.contents.get(work.id).equals(await phone.videoOf(work).bytes())).toBe(
        true,
      );
    },
    async download(...wanted) {
      await phone.downloads().add(wanted);
      for (const work of wanted) await phone.holds(work);
      phone.media.rangeStarts = [];
    },
    close() {
      phone.kill();
      expect(parts.crashes.report).not.toHaveBeenCalled();
    },
  };
  await phone.launch();
  await phone.signIn("mina");
  return phone;
}
