import { StyleSheet } from "react-native";
import { space } from "../../theme";

export default StyleSheet.create({
  offer: { alignSelf: "flex-start", maxWidth: "100%", marginTop: space.sm },
  bar: { marginTop: space.sm, marginBottom: space.xs },
});
