import { artistRoutes } from "../screens/artist/routes";
import { deviceAdminRoutes } from "../screens/deviceAdmin/routes";
import { discoverRoutes } from "../screens/discover/routes";
import { downloadRoutes } from "../screens/downloads/routes";
import { playlistRoutes } from "../screens/playlists/routes";
import { screenRoutes } from "../screens/screens/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { weatherRoutes } from "../screens/weather/routes";
import { keepsPlaylists } from "../../core/access.js";

const EVERY_FLAG = { access: { view: true, screens: true, artist: true } };

/** The screens above the tabs that an account may open, each `{ name, component, path, options? }`. */
export function routesFor(account = EVERY_FLAG) {
  const { screens, artist } = account.access;
  return [
    discoverRoutes,
    settingsRoutes,
    weatherRoutes,
    downloadRoutes,
    keepsPlaylists(account) ? playlistRoutes : [],
    screens ? [...screenRoutes, ...deviceAdminRoutes] : [],
    artist ? artistRoutes : [],
  ].flat();
}
