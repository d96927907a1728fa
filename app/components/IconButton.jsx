import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, size = 24, tone, overPicture, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, overPicture && styles.overPicture, style]}
      pressedStyle={styles.pressed}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
