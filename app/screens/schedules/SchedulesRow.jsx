import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../../components/Row";

export default function SchedulesRow({ targetType, targetId, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar-outline"
      title={t("schedules.title")}
      subtitle={count > 0 ? t("schedules.entries", { count }) : t("schedules.none")}
      onPress={() => navigation.navigate("ScheduleWeek", { targetType, targetId })}
    />
  );
}
