import { isRefreshDue } from "../../core/weather.js";
import { createStoredState } from "./storedState";

/** The device's position if that is wanted and known, else the chosen city, else null. */
export const placeOf = ({ source, position, city }) => (source === "device" && position) || city;

/** Where the light and weather of real-time works come from. Only `followDevice` ever prompts. */
export function createWhereabouts({ location, time }) {
  const store = createStoredState({
    name: "whereabouts",
    version: 1,
    initial: {
      source: "device",
      city: null,
      position: null,
      permission: "undetermined",
      lost: false,
    },
    partialize: ({ lost, ...kept }) => kept,
  });
  let locatedAt = null;

  async function locate(readPermission) {
    locatedAt = time.now();
    store.setState({ lost: false });
    try {
      const permission = await readPermission();
      store.setState({ permission });
      const position = permission === "granted" ? await location.position() : null;
      if (store.getState().source === "device") store.setState({ position });
    } catch {
      // Location is switched off or has no fix. The last position is still the best guess.
      store.setState({ lost: true });
    }
  }

  return {
    store,
    refresh() {
      const wanted = store.getState().source === "device";
      if (wanted && isRefreshDue(locatedAt, time.now())) locate(location.permission);
    },
    expire() {
      locatedAt = null;
    },
    clearLocation() {
      locatedAt = null;
      store.setState({ source: "device", city: null, position: null });
    },
    followDevice() {
      store.setState({ source: "device" });
      return locate(location.ask);
    },
    followCity: (city) => store.setState({ source: "city", city, position: null }),
  };
}
