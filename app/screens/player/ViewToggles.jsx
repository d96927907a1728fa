import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FITS, ROTATIONS } from "../../../core/commands.js";
import Chip from "../../components/Chip";
import styles from "./ViewToggles.styles";

const following = (choices, current) => choices[(choices.indexOf(current) + 1) % choices.length];

export default function ViewToggles({ view, hasAudio, onChange }) {
  const { t } = useTranslation();
  const fit = t(`common.fits.${view.fit}`);
  const rotation = t("common.degrees", { value: view.rotation });

  return (
    <View style={styles.toggles}>
      {hasAudio && (
        <Chip
          iconOnly
          role="checkbox"
          icon={view.muted ? "volume-mute-outline" : "volume-high-outline"}
          label={t("artwork.sound")}
          selected={!view.muted}
          onPress={() => onChange({ muted: !view.muted })}
        />
      )}
      <Chip
        role="button"
        icon="scan-outline"
        label={fit}
        aria-label={t("artwork.fitIs", { fit })}
        onPress={() => onChange({ fit: following(FITS, view.fit) })}
      />
      <Chip
        role="button"
        icon="refresh-outline"
        label={rotation}
        aria-label={t("artwork.rotationIs", { rotation })}
        onPress={() => onChange({ rotation: following(ROTATIONS, view.rotation) })}
      />
    </View>
  );
}
