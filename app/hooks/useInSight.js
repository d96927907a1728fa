import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Whether this screen is the one showing, with the app in front. Works inside sheets too. */
export function useInSight() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (changed) => {
      const appState = AppState.addEventListener("change", changed);
      const stops = ["focus", "blur"].map((event) => navigation?.addListener(event, changed));
      return () => {
        appState.remove();
        stops.forEach((stop) => stop?.());
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== "background" && (navigation?.isFocused() ?? true),
  );
}
