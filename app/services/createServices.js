import { createApiClient } from "../api/client";
import { createDownloads } from "../downloads/createDownloads";
import { createConnection } from "../stores/connection";
import { createLanguage } from "../stores/language";
import { createOverlays } from "../stores/overlays";
import { createPlays } from "../stores/plays";
import { createSession } from "../stores/session";
import { createTime } from "../stores/time";
import { createWeather } from "../stores/weather";
import { createScreenEvents } from "./screenEvents";
import { createServerData } from "./serverData";

// Each may use those above it. `restore()` reads what is stored; `start()` returns its stop.
const BUILDERS = {
  time: createTime,
  overlays: createOverlays,
  connection: createConnection,
  session: createSession,
  language: createLanguage,
  serverData: createServerData,
  weather: createWeather,
  downloads: createDownloads,
  plays: createPlays,
  screenEvents: createScreenEvents,
};

/** Builds the app's logic on the device parts that an entry point hands in. */
export function createServices(parts) {
  const services = { ...parts };
  const currentToken = () => services.session.store.getState().token;

  services.api = createApiClient({
    apiUrl: parts.apiUrl,
    adapter: parts.httpAdapter,
    clock: parts.clock,
    getToken: currentToken,
    onAnswer(serverTime) {
      services.time.correct(serverTime);
      services.connection.setOnline(true);
    },
    onTimeout: () => services.connection.probe(),
    onUnreachable: () => services.connection.setOnline(false),
    // A late refusal of an earlier token must not end the session that replaced it.
    onRefusedToken: (token) => token && token === currentToken() && services.session.end(),
  });

  const built = Object.entries(BUILDERS).map(([name, build]) => (services[name] = build(services)));

  services.restore = async () => {
    for (const service of built) await service.restore?.().catch(parts.crashes.report);
  };
  services.start = () => {
    const stops = built.map((service) => service.start?.());
    return () => stops.forEach((stop) => stop?.());
  };
  return services;
}
