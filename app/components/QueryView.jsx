import { useTranslation } from "react-i18next";
import { useOnline } from "../hooks/useOnline";
import { errorMessage } from "../utils/errorMessage";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

/** The loading, offline and error states of a query. `children` is a function of its data. */
export default function QueryView({ query, skeleton = <Skeleton />, offlineMessage, children }) {
  const { t } = useTranslation();
  const online = useOnline();

  if (query.error?.status === 404) {
    return <EmptyState icon="eye-off-outline" title={t("errors.not_found")} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("common.offlineTitle")}
        message={offlineMessage ?? t("common.offlineMessage")}
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("common.couldNotLoad")}
      message={errorMessage(query.error, t)}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}
