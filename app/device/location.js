import { Linking } from "react-native";
import * as Location from "expo-location";
import { WEATHER_REFRESH_MS, roundPosition } from "../../core/weather.js";

/** "granted", "undetermined", "denied", or "blocked" once only the system's settings can allow it. */
const standing = ({ status, canAskAgain }) =>
  status === "denied" && !canAskAgain ? "blocked" : status;

export const location = {
  permission: async () => standing(await Location.getForegroundPermissionsAsync()),
  ask: async () => standing(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /** Rounded here, so that nothing else in the app ever holds an exact position. */
  async position() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: WEATHER_REFRESH_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return roundPosition({ lat: coords.latitude, lon: coords.longitude });
  },
};
