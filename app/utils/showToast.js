import Toast from "react-native-toast-message";

/** `action` is `{ label, onPress }`, such as Retry or Undo; a toast with one stays longer. */
export function showToast(message, { failed = false, action } = {}) {
  Toast.show({
    type: "oriel",
    visibilityTime: action ? 8000 : 3500,
    props: { message, failed, action },
  });
}
