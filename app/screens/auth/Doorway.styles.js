import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";

export default StyleSheet.create({
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.gutter,
  },
  welcome: { alignItems: "center", gap: space.xs, marginBottom: space.sm },
  window: {
    width: 148,
    height: 188,
    marginBottom: space.gutter,
    overflow: "hidden",
    borderTopLeftRadius: 74,
    borderTopRightRadius: 74,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    boxShadow: "0 10px 70px rgba(255, 170, 0, 0.22)",
  },
  view: { flex: 1 },
  mullion: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 72,
    width: 4,
    backgroundColor: colors.ground,
  },
  transom: {
    position: "absolute",
    left: 0,
    right: 0,
    top: 72,
    height: 4,
    backgroundColor: colors.ground,
  },
  title: { fontSize: 38, lineHeight: 44 },
});
