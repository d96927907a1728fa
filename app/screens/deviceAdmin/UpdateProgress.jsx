import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { UPDATE_STEPS } from "../../../core/boxReport.js";
import Icon from "../../components/Icon";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormat } from "../../hooks/useFormat";
import styles from "./UpdateProgress.styles";

export default function UpdateProgress({ update: { phase, progress } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const current = UPDATE_STEPS.indexOf(phase);
  const downloading = phase === "downloading";
  const label = t(`deviceAdmin.update.steps.${phase}`);
  useAnnouncement(label);

  function mark(index) {
    if (index === current) return <ActivityIndicator aria-hidden size={16} />;
    if (index < current) return <Icon name="checkmark-circle" tone="accent" />;
    return <Icon name="ellipse-outline" tone="muted" />;
  }

  return (
    <>
      <ProgressBar
        thick
        label={label}
        value={(current + (downloading ? progress : 0.5)) / UPDATE_STEPS.length}
      />
      {UPDATE_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.mark}>{mark(index)}</View>
          <Text tone={index === current ? "text" : "secondary"} style={styles.name}>
            {t(`deviceAdmin.update.steps.${step}`)}
          </Text>
          {index === current && downloading ? (
            <Text tabular tone="accent">
              {format.percent(progress)}
            </Text>
          ) : null}
        </View>
      ))}
    </>
  );
}
