import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";
import { useWhereabouts } from "../../hooks/useWhereabouts";

export default function WeatherLocationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useWhereabouts();
  return (
    <Row
      icon="partly-sunny-outline"
      title={t("weather.location.title")}
      subtitle={name}
      onPress={() => navigation.navigate("WeatherLocation")}
    />
  );
}
