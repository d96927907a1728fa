import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme";

/** Decoration only: the control around it carries the name. */
export default function Icon({ name, size = 20, tone = "text", color = colors[tone], style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
