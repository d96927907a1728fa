import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styles from "./Skeleton.styles";

/** Grey shapes where content will be: an optional picture, then rows. */
export default function Skeleton({ picture, rows = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.stack}>
      {picture ? <View style={styles.picture} /> : null}
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { opacity: 1 - row / (rows + 1) }]}>
          <View style={styles.thumb} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}
