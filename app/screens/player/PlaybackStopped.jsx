import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { errorMessage } from "../../utils/errorMessage";
import styles from "./PlaybackStopped.styles";

function explain({ refusal, error }, t) {
  if (refusal === "locked")
    return { icon: "lock-closed-outline", reason: t("artwork.notInAccess") };
  if (!refusal) return { icon: "alert-circle-outline", reason: errorMessage(error, t) };
  const detail = refusal === "notDownloaded" ? t("artwork.notDownloaded") : null;
  return { icon: "cloud-offline-outline", reason: t("artwork.reconnect"), detail };
}

/** Why a work is not playing, over its blurred picture. */
export default function PlaybackStopped({ refusal, error, onRetry, onPreviewAgain }) {
  const { t } = useTranslation();
  const { icon, reason, detail } = explain({ refusal, error }, t);
  useAnnouncement(reason);

  return (
    <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill}>
      <View role="status" style={styles.veil}>
        <Icon name={icon} size={26} tone="accent" />
        <Text variant="label" centered>
          {reason}
        </Text>
        {detail ? (
          <Text variant="caption" centered>
            {detail}
          </Text>
        ) : null}
        {onPreviewAgain && (
          <Button
            small
            variant="outline"
            label={t("artwork.previewAgain")}
            onPress={onPreviewAgain}
          />
        )}
        {!refusal && <Button small variant="outline" label={t("common.retry")} onPress={onRetry} />}
      </View>
    </BlurView>
  );
}
