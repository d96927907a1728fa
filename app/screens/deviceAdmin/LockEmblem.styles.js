import { StyleSheet } from "react-native";

export const SIZE = 60;

export default StyleSheet.create({
  emblem: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
