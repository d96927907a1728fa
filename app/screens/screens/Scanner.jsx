import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { parsePairingCode } from "../../../core/pairingCode.js";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import Notice from "../../components/Notice";
import { useServices } from "../../context/ServicesContext";
import { useInSight } from "../../hooks/useInSight";
import { onForeground } from "../../utils/onForeground";
import styles from "./Scanner.styles";

const QR_ONLY = { barcodeTypes: ["qr"] };

/** The camera, which reports each pairing code once. With the camera refused it shows nothing. */
export default function Scanner({ disabled, onCode }) {
  const { t } = useTranslation();
  const { screen } = useServices();
  const inSight = useInSight();
  const [permission, askPermission, checkPermission] = useCameraPermissions();
  const [hasRequested, setHasRequested] = useState(false);
  const [broken, setBroken] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const seen = useRef(new Set());

  // The answer may have been changed in the phone's settings meanwhile.
  useEffect(() => onForeground(checkPermission), [checkPermission]);

  function scanned({ data }) {
    if (seen.current.has(data)) return;
    seen.current.add(data);
    const code = parsePairingCode(data);
    screen.tap();
    setSawOtherCode(!code);
    if (code) onCode(code);
  }

  async function requestPermission() {
    await askPermission();
    setHasRequested(true);
  }

  if (!permission || broken) return null;
  // Android also reports an expired "Only this time" grant as denied, with canAskAgain set.
  const canRequestAgain = Platform.OS === "android" && permission.canAskAgain && !hasRequested;
  if (permission.status === "denied" && !canRequestAgain) return null;

  if (!permission.granted || disabled || !inSight) {
    return (
      <View style={styles.viewfinder}>
        <View style={[styles.target, styles.emblem]}>
          <Icon name="qr-code-outline" size={52} />
        </View>
        <Button
          variant="accent"
          icon="camera-outline"
          label={t("screens.pair.scan")}
          disabled={disabled}
          onPress={requestPermission}
        />
      </View>
    );
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("screens.pair.viewfinder")}
        style={styles.viewfinder}
      >
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={scanned}
          onMountError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.target} />
      </View>
      {sawOtherCode && <Notice tone="danger" message={t("screens.pair.otherCode")} />}
    </>
  );
}
