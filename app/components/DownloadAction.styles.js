import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  progress: { position: "absolute", left: space.md, right: space.md, bottom: space.xs },
});
