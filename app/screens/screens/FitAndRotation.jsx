import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FITS, ROTATIONS } from "../../../core/commands.js";
import ChipGroup from "../../components/ChipGroup";
import { order } from "./orders";
import { can } from "./playerStatus";
import styles from "./ScreenDetail.styles";

export default function FitAndRotation({ player, remote }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fitAndRotation}>
      <ChipGroup
        showLabel
        label={t("common.fit")}
        options={FITS.map((value) => ({ value, label: t(`common.fits.${value}`) }))}
        value={remote.state.fit}
        disabled={!remote.ready}
        onChange={(fit) => remote.send(order("setFit", { fit }))}
      />
      {can(player, "rotation") && (
        <ChipGroup
          showLabel
          label={t("common.rotation")}
          options={ROTATIONS.map((value) => ({ value, label: t("common.degrees", { value }) }))}
          value={remote.state.rotation}
          disabled={!remote.ready}
          onChange={(rotation) => remote.send(order("setRotation", { rotation }))}
        />
      )}
    </View>
  );
}
