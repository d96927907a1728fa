import styles from "./ActionTile.styles";
import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";

/** One of a line of equal tiles under a screen's main button. */
export default function ActionTile({ icon, label, tone, children, ...props }) {
  return (
    <Card haptic style={styles.tile} {...props}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="caption" tone={tone} centered style={styles.label}>
        {label}
      </Text>
      {children}
    </Card>
  );
}
