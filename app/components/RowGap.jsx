import { View } from "react-native";
import { space } from "../theme";

/** The space between rows in a FlashList, which has no `gap`. */
export default function RowGap() {
  return <View style={{ height: space.sm }} />;
}
