import { StyleSheet } from "react-native";

export default StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  upright: { width: "100%", height: "100%" },
});
