import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { statementQuery } from "../../api/artist";
import Screen from "../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import OnlineQueryView from "./OnlineQueryView";
import StatementBody from "./StatementBody";

export default function Statement({ route }) {
  const { t } = useTranslation();
  const query = useQuery(statementQuery(useServices().api, route.params.id));
  return (
    <Screen title={t("artist.statement")} onRefresh={query.refetch}>
      <OnlineQueryView query={query}>
        {(statement) => <StatementBody statement={statement} />}
      </OnlineQueryView>
    </Screen>
  );
}
