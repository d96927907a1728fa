import artist from "./artist.json" with { type: "json" };
import artwork from "./artwork.json" with { type: "json" };
import auth from "./auth.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import deviceAdmin from "./deviceAdmin.json" with { type: "json" };
import discover from "./discover.json" with { type: "json" };
import downloads from "./downloads.json" with { type: "json" };
import errors from "./errors.json" with { type: "json" };
import groups from "./groups.json" with { type: "json" };
import playlists from "./playlists.json" with { type: "json" };
import privacy from "./privacy.json" with { type: "json" };
import schedules from "./schedules.json" with { type: "json" };
import screens from "./screens.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import weather from "./weather.json" with { type: "json" };

export default {
  artist,
  artwork,
  auth,
  common,
  deviceAdmin,
  discover,
  downloads,
  errors,
  groups,
  playlists,
  privacy,
  schedules,
  screens,
  settings,
  weather,
};
