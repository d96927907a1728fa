import { useTranslation } from "react-i18next";
import ErrorNotice from "../../components/ErrorNotice";
import QueryView from "../../components/QueryView";
import Skeleton from "../../components/Skeleton";
import { useOnline } from "../../hooks/useOnline";

/** Figures about money are never passed off as current: offline they give way to the reason. */
export default function OnlineQueryView({ query, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <QueryView
      query={online ? query : {}}
      skeleton={<Skeleton picture />}
      offlineMessage={t("artist.offline")}
    >
      {(data) => (
        <>
          <ErrorNotice error={query.error} />
          {children(data)}
        </>
      )}
    </QueryView>
  );
}
