import { useState } from "react";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import { useOnline } from "../../hooks/useOnline";
import CitySheet from "../weather/CitySheet";
import { usePlayerSetting } from "./usePlayerSetting";

export default function ScreenSettings({ player }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [sound, setSound] = usePlayerSetting(player, "sound");
  const [label, setLabel] = usePlayerSetting(player, "label");
  const [, setCityId] = usePlayerSetting(player, "cityId");
  const [choosingCity, setChoosingCity] = useState(false);

  return (
    <Section title={t("common.tabs.settings")}>
      <SwitchRow
        icon="volume-medium-outline"
        title={t("screens.sound")}
        value={sound}
        disabled={!online}
        onChange={setSound}
      />
      <SwitchRow
        icon="text-outline"
        title={t("screens.label")}
        subtitle={t("screens.labelHint")}
        value={label}
        disabled={!online}
        onChange={setLabel}
      />
      <Row
        icon="partly-sunny-outline"
        title={t("screens.city")}
        subtitle={player.city?.name ?? t("screens.noCity")}
        disabled={!online}
        onPress={() => setChoosingCity(true)}
      />
      <CitySheet
        visible={choosingCity}
        selectedId={player.city?.id}
        onClose={() => setChoosingCity(false)}
        onSelect={(city) => setCityId(city.id)}
      />
    </Section>
  );
}
