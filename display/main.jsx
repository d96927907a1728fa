import { render } from "preact";
import { MINUTE, clockOf } from "../core/clock.js";
import { chooseLanguage } from "../core/languages.js";
import Wall from "./components/Wall.jsx";
import { describeBrowser } from "./describeBrowser.js";
import { keepAwake, keepPageStored, offerFullScreen } from "./kiosk.js";
import { isScriptMissing } from "./lazily.js";
import { startPlayer } from "./player/startPlayer.js";
import { createStage } from "./stage/createStage.js";
import { openRecordStore } from "./storage/recordStore.js";
import { canStoreWorks, openWorkFiles } from "./storage/workFiles.js";

const clock = clockOf(window);
const host = window.orielHost;
const canStore = canStoreWorks();
// One browser can drive several screens: each `?screen=` name is a device of its own.
const screenName = new URLSearchParams(location.search).get("screen") || "main";
const storageName = `oriel-display-${encodeURIComponent(screenName)}`;

const stageElement = Object.assign(document.createElement("div"), { className: "stage" });
let view = { stageElement, artwork: null, covered: false };

function update(changes) {
  if (Object.keys(changes).every((key) => changes[key] === view[key])) return;
  view = { ...view, ...changes };
  const { locale } = view.state;
  const language = chooseLanguage(locale ? [locale] : [...navigator.languages]);
  document.documentElement.lang = language;
  render(<Wall {...view} language={language} />, document.querySelector("main"));
}

keepAwake();
offerFullScreen();
clock.every(MINUTE, () => isScriptMissing() && view.connected && location.reload());
startPlayer({
  serverUrl: location.origin,
  device: describeBrowser({ canStore }),
  clock,
  host,
  store: openRecordStore(storageName),
  files: canStore ? openWorkFiles(storageName) : null,
  stage: createStage({ element: stageElement, clock, onChange: update }),
  onView: update,
}).then((player) => {
  addEventListener("pagehide", player.save);
  // Oriel OS serves the page from the release that it has installed.
  if (canStore && !host) keepPageStored(clock);
});
