import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  empty: { alignItems: "center", gap: space.sm, paddingVertical: 48, paddingHorizontal: space.sm },
  emblem: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  message: { width: "100%", maxWidth: 320 },
  action: { maxWidth: "100%", marginTop: space.md },
});
