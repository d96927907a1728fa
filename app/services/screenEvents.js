import { AppState } from "react-native";
import { listenToEvents } from "./eventSocket";
import { refreshPlayers, refreshScreens, screensArrived } from "./screenCache";

const REST_MS = 400;

/** Follows changes on the walls while the app is in front, online, and may manage screens. */
export function createScreenEvents(services) {
  const { api, clock, session, connection, serverData } = services;
  let changes = [];
  let refreshing = false;
  let listening = { token: null, stop() {} };

  // One refresh at a time: on a slow network, each would otherwise cancel the one before it.
  async function refresh() {
    refreshing = true;
    while (changes.length > 0) {
      await screensArrived(serverData.client);
      const round = changes.includes(null)
        ? refreshScreens(serverData.client)
        : refreshPlayers(serverData.client, api, changes.flat());
      changes = [];
      await round.catch(() => changes.push(null));
      await new Promise((resolve) => clock.after(REST_MS, resolve));
    }
    refreshing = false;
  }

  function hear({ type, playerIds = null }) {
    if (type !== "ready" && type !== "changed") return;
    changes.push(playerIds);
    if (!refreshing) refresh();
  }

  function listenWith(token) {
    if (token === listening.token) return;
    listening.stop();
    listening = { token, stop: token ? listenToEvents(services, token, hear) : () => {} };
  }

  function follow() {
    const { user, token } = session.store.getState();
    const inUse = connection.store.getState().online && AppState.currentState !== "background";
    listenWith(inUse && user?.access.screens ? token : null);
  }

  return {
    start() {
      const stops = [session.store.subscribe(follow), connection.store.subscribe(follow)];
      const appState = AppState.addEventListener("change", follow);
      follow();
      return () => {
        stops.forEach((stop) => stop());
        appState.remove();
        listenWith(null);
      };
    },
  };
}
