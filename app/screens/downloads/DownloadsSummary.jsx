import { useTranslation } from "react-i18next";
import { endsSoon } from "../../../core/downloads.js";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import { totalBytes, useBytesReceived } from "../../hooks/useDownloadPlan";
import { useShelf } from "../../hooks/useDownloads";
import { useFreeSpace } from "../../hooks/useFreeSpace";
import { useNow } from "../../hooks/useNow";
import SpaceCard from "./SpaceCard";
import WifiOnlyRow from "./WifiOnlyRow";

export default function DownloadsSummary({ style }) {
  const { t } = useTranslation();
  const now = useNow();
  const freeBytes = useFreeSpace();
  const { index, queue } = useShelf();
  const stored = Object.values(index);
  const bytes = useBytesReceived(queue) + totalBytes(stored);
  const count = stored.filter((download) => endsSoon(download, now)).length;

  return (
    <Section style={style}>
      <SpaceCard bytes={bytes} freeBytes={freeBytes} share={bytes / (bytes + freeBytes)} />
      <WifiOnlyRow />
      {count > 0 ? (
        <Notice icon="time-outline" message={t("downloads.endingSoon", { count })} />
      ) : null}
    </Section>
  );
}
