import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import ResultsCard from "../../components/results/ResultsCard";
import Screen from "../../components/Screen";
import { useArtistOverview } from "../../hooks/useArtistOverview";
import { useOpenStudio } from "../../hooks/useOpenStudio";
import OnlineQueryView from "./OnlineQueryView";
import OwnWorks from "./OwnWorks";
import Settlements from "./Settlements";
import StudioButton from "./StudioButton";

export default function Artist() {
  const { t } = useTranslation();
  const overview = useArtistOverview();
  const openStudio = useOpenStudio();

  return (
    <Screen
      large
      title={t("common.tabs.artist")}
      action={<StudioButton />}
      onRefresh={overview.refetch}
    >
      <OnlineQueryView query={overview}>
        {({ months, works, settlements }) =>
          works.data.items.length === 0 ? (
            <EmptyState
              icon="brush-outline"
              title={t("artist.noWorks")}
              message={t("artist.noWorksHelp")}
              action={{ label: t("artist.submitWork"), icon: "open-outline", onPress: openStudio }}
            />
          ) : (
            <>
              <ResultsCard months={months} />
              <OwnWorks query={works} />
              <Settlements query={settlements} />
            </>
          )
        }
      </OnlineQueryView>
    </Screen>
  );
}
