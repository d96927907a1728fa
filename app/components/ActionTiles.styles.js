import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  line: { flexDirection: "row", gap: space.sm },
});
