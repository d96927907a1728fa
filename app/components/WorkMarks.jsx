import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWorkAccess } from "../hooks/useWorkAccess";
import Badge from "./Badge";
import DownloadedMark from "./DownloadedMark";
import styles from "./WorkMarks.styles";

/** The lock on a work outside the account's access, and the mark on a downloaded one. */
export default function WorkMarks({ artwork, overPicture }) {
  const { t } = useTranslation();
  const { isOutside } = useWorkAccess();
  return (
    <View style={[styles.marks, overPicture && styles.corner]}>
      <DownloadedMark artworkId={artwork.id} overPicture={overPicture} />
      {isOutside(artwork) && (
        <Badge
          iconOnly
          overPicture={overPicture}
          icon="lock-closed-outline"
          label={t("artwork.locked")}
          style={styles.lock}
        />
      )}
    </View>
  );
}
