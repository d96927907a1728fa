import { useQuery } from "@tanstack/react-query";
import { workQuery } from "../../api/artist";
import Screen from "../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import OnlineQueryView from "./OnlineQueryView";
import WorkMonths from "./WorkMonths";
import WorkReview from "./WorkReview";

const hasResults = ({ reviewStatus, months }) =>
  reviewStatus === "live" || months.some(({ seconds }) => seconds > 0);

export default function WorkResults({ route }) {
  const query = useQuery(workQuery(useServices().api, route.params.id));
  return (
    <Screen onRefresh={query.refetch}>
      <OnlineQueryView query={query}>
        {(work) => (
          <>
            <WorkReview work={work} />
            {hasResults(work) ? <WorkMonths months={work.months} /> : null}
          </>
        )}
      </OnlineQueryView>
    </Screen>
  );
}
