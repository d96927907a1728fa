import { useRef } from "react";
import { Pressable } from "react-native";
import { useServices } from "../context/ServicesContext";
import styles from "./Touchable.styles";

/** The base of every control: a role, a pressed look, and focus that a sheet can hand back. */
export default function Touchable({
  role = "button",
  haptic,
  disabled,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  const { screen, overlays } = useServices();
  const self = useRef(null);

  function press(event) {
    overlays.notePressed(self);
    if (haptic) screen.tap();
    onPress?.(event);
  }

  return (
    <Pressable
      ref={self}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}
