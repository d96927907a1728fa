import { addArtists } from "./artists.js";
import { addDeviceAdmin } from "./deviceAdmin.js";
import { addDisplay } from "./display.js";
import { addDownloads } from "./downloads.js";
import { addScreens } from "./screens.js";

/** Each takes the server and adds its routes, sockets and background work, in this order. */
export const AREAS = [addScreens, addDeviceAdmin, addDownloads, addArtists, addDisplay];
