import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";

/** Shown beside a piece that has no place yet. The screen it opens gives the reason, then asks. */
export default function PlaceOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="location-outline"
      title={t("weather.location.offer")}
      onPress={() => navigation.navigate("WeatherLocation")}
    />
  );
}
