import { StyleSheet } from "react-native";

export default StyleSheet.create({
  tag: { alignSelf: "flex-start" },
});
