import { useState } from "react";
import { useTranslation } from "react-i18next";
import { firstToEnd } from "../../core/downloads.js";
import { useServices } from "../context/ServicesContext";
import { totalBytes, useBytesReceived, useDownloadPlan } from "../hooks/useDownloadPlan";
import { useWaitingFor } from "../hooks/useDownloads";
import { useOfflineAccess } from "../hooks/useOfflineAccess";
import DownloadSheet from "../screens/downloads/DownloadSheet";
import ActionTile from "./ActionTile";
import styles from "./DownloadAction.styles";
import ProgressBar from "./ProgressBar";

function UnfinishedTile({ plan: { stored, queued }, onPress }) {
  const { t } = useTranslation();
  const waitingFor = useWaitingFor();
  const share =
    (useBytesReceived(queued) + totalBytes(stored)) / totalBytes([...stored, ...queued]);
  const moving = queued.some(({ status }) => status === "queued");
  const state = waitingFor ?? "downloading";
  const label = moving ? t(`downloads.states.${state}`) : t("downloads.unfinished");
  return (
    <ActionTile
      icon={moving ? "arrow-down-circle-outline" : "pause-circle-outline"}
      label={label}
      aria-label={label}
      onPress={onPress}
    >
      <ProgressBar value={share} label={label} style={styles.progress} />
    </ActionTile>
  );
}

function StoredTile({ stored, onPress }) {
  const { t } = useTranslation();
  const { icon } = useOfflineAccess(firstToEnd(stored));
  return (
    <ActionTile icon={icon} tone="accent" label={t("downloads.downloaded")} onPress={onPress} />
  );
}

function Tile({ plan, onPress }) {
  const { t } = useTranslation();
  if (plan.queued.length > 0) return <UnfinishedTile plan={plan} onPress={onPress} />;
  if (plan.wanted.length === 0) return <StoredTile stored={plan.stored} onPress={onPress} />;
  return (
    <ActionTile
      icon="arrow-down-circle-outline"
      label={t("downloads.download")}
      onPress={onPress}
    />
  );
}

/** The download tile of a work or playlist. Absent where nothing can be, or has been, stored. */
export default function DownloadAction({ artworks }) {
  const { files } = useServices();
  const plan = useDownloadPlan(artworks);
  const [open, setOpen] = useState(false);
  if (!files.supported || plan.locked.length === artworks.length) return null;

  return (
    <>
      <Tile plan={plan} onPress={() => setOpen(true)} />
      <DownloadSheet plan={plan} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
