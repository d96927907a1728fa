import { useTranslation } from "react-i18next";
import Button from "../../components/Button";

export default function ShowMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      variant="text"
      label={query.isFetchNextPageError ? t("common.retry") : t("artist.showMore")}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
