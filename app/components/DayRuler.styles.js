import { StyleSheet } from "react-native";
import { colors } from "../theme";

export const HOUR_WIDTH = 36;
export const TICKS_HEIGHT = 38;

export default StyleSheet.create({
  ruler: { overflow: "hidden", flexDirection: "row", cursor: "pointer" },
  strip: { left: "50%" },
  hours: { flexDirection: "row", marginLeft: -HOUR_WIDTH * 1.5, marginTop: 2 },
  hour: { width: HOUR_WIDTH * 3 },
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
  needle: {
    position: "absolute",
    left: "50%",
    width: 3,
    height: TICKS_HEIGHT,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
