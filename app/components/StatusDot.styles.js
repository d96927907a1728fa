import { StyleSheet } from "react-native";

export default StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
