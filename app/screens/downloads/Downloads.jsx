import { FlashList } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import RowGap from "../../components/RowGap";
import Screen from "../../components/Screen";
import { useDownloads, useShelf } from "../../hooks/useDownloads";
import { useScrollProps } from "../../hooks/useScrollProps";
import styles from "./Downloads.styles";
import DownloadsMenu from "./DownloadsMenu";
import DownloadsSummary from "./DownloadsSummary";
import QueuedRow from "./QueuedRow";
import StoredRow from "./StoredRow";
import WifiOnlyRow from "./WifiOnlyRow";

const kindOf = (item) => (item.status ? "queued" : "stored");

export default function Downloads({ navigation }) {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const { index, queue } = useShelf();
  const scrollProps = useScrollProps();
  const [sheet, setSheet] = useState(null);
  const [deletion, setDeletion] = useState({});

  const items = [...queue, ...Object.values(index).sort((a, b) => b.downloadedAt - a.downloadedAt)];
  const empty = items.length === 0;
  useEffect(() => {
    if (!empty) downloads.checkAll();
  }, [downloads, empty]);

  const closeSheet = () => setSheet(null);
  function askToDelete(asked) {
    setDeletion(asked);
    setSheet("delete");
  }

  return (
    <Screen
      title={t("downloads.title")}
      scroll={empty}
      action={
        empty ? null : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.more")}
            onPress={() => setSheet("menu")}
          />
        )
      }
    >
      {empty ? (
        <>
          <WifiOnlyRow />
          <EmptyState
            icon="arrow-down-circle-outline"
            title={t("downloads.emptyTitle")}
            message={t("downloads.emptyMessage")}
            action={{
              label: t("downloads.browse"),
              onPress: () => navigation.popTo("Tabs", { screen: "Discover" }),
            }}
          />
        </>
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ artworkId }) => artworkId}
          getItemType={kindOf}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<DownloadsSummary style={styles.summary} />}
          ItemSeparatorComponent={RowGap}
          renderItem={({ item }) =>
            kindOf(item) === "queued" ? (
              <QueuedRow entry={item} />
            ) : (
              <StoredRow download={item} onDelete={askToDelete} />
            )
          }
          {...scrollProps}
        />
      )}
      <DownloadsMenu visible={sheet === "menu"} onClose={closeSheet} onDelete={askToDelete} />
      <ConfirmSheet
        visible={sheet === "delete"}
        onClose={closeSheet}
        title={deletion.question}
        message={t("downloads.deleteMessage")}
        confirmLabel={t("downloads.deleteFromPhone")}
        onConfirm={() => {
          closeSheet();
          downloads.remove(deletion.ids);
        }}
      />
    </Screen>
  );
}
