import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ChoiceRow from "../../components/ChoiceRow";
import Notice from "../../components/Notice";
import PieceView from "../../components/PieceView";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { usePieceInputs } from "../../hooks/usePieceInputs";
import { useWhereabouts } from "../../hooks/useWhereabouts";
import CitySheet from "./CitySheet";
import InputFacts from "./InputFacts";
import styles from "./WeatherLocation.styles";

const OUTLOOK = { mediaKey: "long-evening" };

function DeviceTrouble({ refused, permission, lost, position }) {
  const { t } = useTranslation();
  const { location } = useServices();
  if (!refused) return lost && !position ? <Notice message={t("weather.location.lost")} /> : null;
  return (
    <>
      <Notice message={t("weather.location.refused")} />
      {permission === "blocked" && (
        <Button
          variant="outline"
          label={t("weather.location.openSettings")}
          onPress={location.openSettings}
        />
      )}
    </>
  );
}

export default function WeatherLocation() {
  const { t } = useTranslation();
  const whereabouts = useWhereabouts();
  const inputs = usePieceInputs();
  const [choosing, setChoosing] = useState(false);
  const { source, permission, city, name } = whereabouts;
  const onDevice = source === "device" && permission === "granted";
  const place = { icon: "location-outline", label: t("weather.facts.place"), value: name };

  return (
    <Screen title={t("weather.location.title")}>
      <PieceView artwork={OUTLOOK} inputs={inputs} style={styles.outlook} />
      <Text tone="secondary">{t("weather.location.reason")}</Text>
      <View role="radiogroup" aria-label={t("weather.location.title")} style={styles.choices}>
        <ChoiceRow
          icon="navigate-outline"
          title={t("weather.location.device")}
          subtitle={t("weather.location.deviceHint")}
          selected={onDevice}
          onPress={whereabouts.followDevice}
        />
        <ChoiceRow
          icon="business-outline"
          title={city?.name ?? t("weather.city.choose")}
          subtitle={city && !onDevice && t("weather.city.change")}
          selected={!onDevice && city !== null}
          onPress={() => (onDevice && city ? whereabouts.followCity(city) : setChoosing(true))}
        />
      </View>
      {source === "device" && <DeviceTrouble {...whereabouts} />}
      <Section title={t("weather.now")}>
        <Card>
          <InputFacts first={place} inputs={inputs} withWeather={inputs.place !== null} />
        </Card>
      </Section>
      <Text variant="caption" tone="secondary">
        {t("weather.location.screensNote")}
      </Text>
      <CitySheet
        visible={choosing}
        selectedId={city?.id}
        onSelect={whereabouts.followCity}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
