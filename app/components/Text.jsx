import { Text as NativeText } from "react-native";
import { colors, type } from "../theme";
import styles from "./Text.styles";

/** `variant` names a style in the theme's `type`, and `tone` one of its `colors`. */
export default function Text({
  variant = "body",
  tone = "text",
  centered,
  tabular,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      lineBreakStrategyIOS="hangul-word"
      style={[
        type[variant],
        { color: colors[tone] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}
