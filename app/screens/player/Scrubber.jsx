import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SECOND } from "../../../core/clock.js";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";
import { colors } from "../../theme";
import styles from "./Scrubber.styles";

export default function Scrubber({ positionMs, durationMs, onDrag, onSeek }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draggedMs, setDraggedMs] = useState(null);
  const shownMs = Math.round(draggedMs ?? positionMs);

  function drag(ms) {
    if (draggedMs === null) return;
    setDraggedMs(ms);
    onDrag();
  }

  function release(ms) {
    setDraggedMs(null);
    onSeek(ms);
  }

  return (
    <View style={styles.line}>
      <Text tabular variant="caption">
        {format.duration(shownMs / SECOND)}
      </Text>
      <Slider
        tapToSeek
        accessibilityLabel={t("artwork.position")}
        aria-valuenow={shownMs}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuetext={format.duration(shownMs / SECOND)}
        value={shownMs}
        maximumValue={durationMs}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.muted}
        thumbTintColor={colors.accent}
        onSlidingStart={setDraggedMs}
        onValueChange={drag}
        onSlidingComplete={release}
        style={styles.slider}
      />
      <Text tabular variant="caption">
        {format.duration(Math.round(durationMs / SECOND))}
      </Text>
    </View>
  );
}
