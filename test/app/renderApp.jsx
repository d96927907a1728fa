import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../app/App";
import { createServices } from "../../app/services/createServices";
import { createTestClock } from "../clock.js";
import { createMemoryBackend } from "./memoryBackend.js";

export function createTestParts({ clock, backend }) {
  let token = null;
  return {
    clock,
    apiUrl: "https://oriel.test",
    httpAdapter: backend.adapter,
    locale: { languageTags: ["en-GB"], region: "GB", fahrenheit: false },
    tokens: {
      read: async () => token,
      write: async (value) => {
        token = value;
      },
      clear: async () => {
        token = null;
      },
    },
    network: {
      watch(listener) {
        listener({ connected: backend.reachable, wifi: true });
        return () => {};
      },
    },
    screen: {
      tap() {},
      focus() {},
      browse() {},
      openInBrowser: jest.fn(async () => {}),
      isReadAloud: async () => false,
      watch: () => () => {},
    },
    openSocket: () => ({ send() {}, close() {} }),
    files: { supported: false },
    location: {},
    crashes: { identify() {}, report: jest.fn() },
  };
}

/**
 * Renders the whole app on the in-memory backend, signed in unless `signedIn` is false.
 * `prepare(backend)` scripts routes first, `link` opens an oriel:// path, `parts` replaces parts.
 */
export async function renderApp({ access, works, prepare, link, parts, signedIn = true } = {}) {
  await AsyncStorage.clear();
  const clock = createTestClock();
  const backend = createMemoryBackend({ clock, access, works });
  await prepare?.(backend);
  const services = createServices({ ...createTestParts({ clock, backend }), ...parts });
  // A cache that collects its garbage keeps a real timer, and with it Jest, running.
  services.serverData.client.setQueryDefaults([], { gcTime: Infinity });
  if (signedIn) await services.session.begin({ token: "token", user: backend.user });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `oriel://${link}` : null);

  render(<App services={services} />);
  await screen.findAllByRole("heading");
  return { backend, clock, services };
}
