import { StyleSheet } from "react-native";

export default StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
  undrawn: { opacity: 0.01 },
});
