import { addAccounts } from "../accounts/routes.js";
import { addCatalogue } from "../catalogue/routes.js";
import { addCities } from "../cities/routes.js";
import { addPageAssets } from "../http/pageAssets.js";
import { addMedia } from "../media/routes.js";
import { addPlaylists } from "../playlists/routes.js";
import { addWeather } from "../weather/routes.js";
import { addArtists } from "./artists.js";
import { addDeviceAdmin } from "./deviceAdmin.js";
import { addDisplay } from "./display.js";
import { addDownloads } from "./downloads.js";
import { addOperations } from "./operations.js";
import { addScreens } from "./screens.js";

/** Each takes the server and adds its routes, sockets and background work, in this order. */
export const AREAS = [
  addScreens,
  addAccounts,
  addCatalogue,
  addMedia,
  addPlaylists,
  addDownloads,
  addWeather,
  addCities,
  addDeviceAdmin,
  addArtists,
  addOperations,
  addDisplay,
  addPageAssets,
];
