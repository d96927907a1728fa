import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { firstToEnd } from "../../../core/downloads.js";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Sheet from "../../components/Sheet";
import { useServices } from "../../context/ServicesContext";
import { useDownloads } from "../../hooks/useDownloads";
import { useOfflineAccess } from "../../hooks/useOfflineAccess";
import { useStoredTotal } from "../../hooks/useStoredTotal";
import DownloadOffer from "./DownloadOffer";
import QueuedRow from "./QueuedRow";
import WifiOnlyRow from "./WifiOnlyRow";

const QUEUED_ROWS = 3;

function StoredSummary({ stored }) {
  const access = useOfflineAccess(firstToEnd(stored));
  const total = useStoredTotal(stored);
  return <Row icon={access.icon} title={access.words} subtitle={total} />;
}

/** Starts, follows or deletes the download of a work or playlist. See `useDownloadPlan`. */
export default function DownloadSheet({
  plan: { stored, queued, wanted, locked },
  visible,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = useDownloads();
  const metered = useStore(useServices().connection.store, ({ online, wifi }) => online && !wifi);
  const complete = wanted.length + queued.length === 0;

  function manage() {
    onClose();
    navigation.navigate("Downloads");
  }
  function deleteStored() {
    onClose();
    downloads.remove(stored.map(({ artworkId }) => artworkId));
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t("downloads.sheetTitle")}>
      {stored.length > 0 ? <StoredSummary stored={stored} /> : null}
      {queued.slice(0, QUEUED_ROWS).map((entry) => (
        <QueuedRow key={entry.artworkId} entry={entry} />
      ))}
      {locked.length > 0 ? (
        <Notice
          tone="secondary"
          icon="lock-closed-outline"
          message={t("downloads.leftOut", { count: locked.length })}
        />
      ) : null}
      {metered && !complete ? <WifiOnlyRow /> : null}
      {wanted.length > 0 ? (
        <DownloadOffer artworks={wanted} onStarted={onClose} />
      ) : (
        <Button variant="outline" label={t("downloads.manage")} onPress={manage} />
      )}
      {complete ? (
        <Button variant="danger" label={t("downloads.deleteFromPhone")} onPress={deleteStored} />
      ) : null}
    </Sheet>
  );
}
