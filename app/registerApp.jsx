import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { clockOf } from "../core/clock.js";
import App from "./App";
import { readLocale } from "./device/locale";
import { createServices } from "./services/createServices";

/** Starts Oriel on `{ apiUrl, tokens, files, network, location, screen, crashes }`. */
export function registerApp(parts) {
  preventAutoHideAsync();
  parts.screen.browse();
  const services = createServices({ clock: clockOf(globalThis), locale: readLocale(), ...parts });
  registerRootComponent(() => <App services={services} />);
  return services;
}
