import { startCrashReports } from "../../app/device/crashes";
import { location } from "../../app/device/location";
import { files } from "./files.js";
import { prepareQrDecoder } from "./qr.js";

const TOKEN_KEY = "oriel.token";

const tokens = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const network = {
  watch(listener) {
    const tell = () =>
      listener({ connected: navigator.onLine, wifi: navigator.connection?.type !== "cellular" });
    const listening = new AbortController();
    for (const event of ["online", "offline"])
      addEventListener(event, tell, { signal: listening.signal });
    tell();
    return () => listening.abort();
  },
};

// A browser has no haptics, and refuses to lock its orientation or stay awake.
const screen = {
  tap() {},
  browse() {},
  openInBrowser: async (url) => window.open(url, "_blank", "noopener"),
  isReadAloud: async () => false,
  watch: () => () => {},
  focus(element) {
    const typingInSameSheet = element.closest("[role=dialog]")?.contains(document.activeElement);
    if (!typingInSameSheet) element.focus({ preventScroll: true });
  },
};

// expo-video does not handle the promise from play(), which rejects if pause() is called first.
function ignoreInterruptedPlayError(event) {
  if (event.reason?.message?.startsWith("The play() request was interrupted"))
    event.preventDefault();
}

export function createParts({ sentryDsn }) {
  prepareQrDecoder();
  addEventListener("unhandledrejection", ignoreInterruptedPlayError);
  return { tokens, network, screen, files, location, crashes: startCrashReports(sentryDsn) };
}
