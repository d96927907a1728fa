import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openURL } from "expo-linking";
import { OrientationLock, lockAsync } from "expo-screen-orientation";
import { AccessibilityInfo, Dimensions } from "react-native";

const TABLET_WIDTH = 600;

function browsingOrientation() {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) >= TABLET_WIDTH
    ? OrientationLock.DEFAULT
    : OrientationLock.PORTRAIT_UP;
}

export const screen = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  // A view cannot take the screen reader's focus until it has been drawn.
  focus: (view) =>
    requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(view, "focus")),
  openInBrowser: openURL,
  isReadAloud: () => AccessibilityInfo.isScreenReaderEnabled(),
  browse: () => lockAsync(browsingOrientation()),
  /** Keeps the phone awake and lets it turn, until the returned function is called. */
  watch() {
    const awake = activateKeepAwakeAsync();
    lockAsync(OrientationLock.DEFAULT);
    return () => {
      awake.then(() => deactivateKeepAwake());
      screen.browse();
    };
  },
};
