import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SECOND } from "../../../core/clock.js";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";
import { colors } from "../../theme";
import styles from "./Scrubber.styles";

const MIN_SEEK_MS = 500;

export default function Scrubber({ positionMs, durationMs, onDrag, onSeek }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draggedMs, setDraggedMs] = useState(null);
  const shownMs = Math.round(draggedMs ?? positionMs);

  function handleValueChange(ms) {
    if (draggedMs !== null) {
      setDraggedMs(ms);
      onDrag();
    } else if (Math.abs(ms - shownMs) >= MIN_SEEK_MS) {
      // A screen reader changes the value without starting or completing a slide.
      onSeek(ms);
    }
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
        accessibilityValue={{ text: format.duration(shownMs / SECOND) }}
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
        onValueChange={handleValueChange}
        onSlidingComplete={release}
        style={styles.slider}
      />
      <Text tabular variant="caption">
        {format.duration(Math.round(durationMs / SECOND))}
      </Text>
    </View>
  );
}
