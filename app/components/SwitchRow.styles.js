import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  groove: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.raised,
  },
  grooveOn: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  knob: { width: 20, height: 20, borderRadius: 8, backgroundColor: colors.secondary },
  knobOn: { backgroundColor: colors.accent },
});
