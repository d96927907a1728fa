import { AppState } from "react-native";

/** Calls `action` whenever the app comes back to the front. Returns the way to stop. */
export function onForeground(action) {
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && action(),
  );
  return () => subscription.remove();
}
