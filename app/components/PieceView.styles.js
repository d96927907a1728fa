import { StyleSheet } from "react-native";

const centred = { alignItems: "center", justifyContent: "center", overflow: "hidden" };

export default StyleSheet.create({
  view: { ...centred, pointerEvents: "none" },
  picture: { ...centred, position: "absolute" },
});
