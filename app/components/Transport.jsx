import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "./IconButton";
import styles from "./Transport.styles";

/** Previous, play or pause, and next. `onCommand` hears "prev", "play", "pause" or "next". */
export default function Transport({ paused, disabled, canSkip = true, onCommand }) {
  const { t } = useTranslation();
  return (
    <View style={styles.transport}>
      <IconButton
        haptic
        icon="play-skip-back-outline"
        label={t("common.previous")}
        size={28}
        disabled={disabled || !canSkip}
        onPress={() => onCommand("prev")}
        style={styles.skip}
      />
      <IconButton
        haptic
        icon={paused ? "play" : "pause"}
        label={paused ? t("common.play") : t("common.pause")}
        size={30}
        disabled={disabled}
        onPress={() => onCommand(paused ? "play" : "pause")}
        style={styles.main}
      />
      <IconButton
        haptic
        icon="play-skip-forward-outline"
        label={t("common.next")}
        size={28}
        disabled={disabled || !canSkip}
        onPress={() => onCommand("next")}
        style={styles.skip}
      />
    </View>
  );
}
