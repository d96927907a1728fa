import { Keyboard, Platform } from "react-native";
import Toast from "react-native-toast-message";

/** `action` is `{ label, onPress }`, such as Retry or Undo; a toast with one stays longer. */
export function showToast(message, { failed = false, action } = {}) {
  // The toast library avoids the keyboard only on iOS, so on Android an error would be hidden.
  if (failed && Platform.OS === "android") Keyboard.dismiss();
  Toast.show({
    type: "oriel",
    visibilityTime: action ? 8000 : 3500,
    props: { message, failed, action },
  });
}
