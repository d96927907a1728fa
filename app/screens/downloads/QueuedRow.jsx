import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import ArtworkPicture from "../../components/ArtworkPicture";
import IconButton from "../../components/IconButton";
import ProgressBar from "../../components/ProgressBar";
import Row from "../../components/Row";
import {
  useDownloadActivity,
  useDownloads,
  useOpenedWork,
  useWaitingFor,
} from "../../hooks/useDownloads";
import { useFormat } from "../../hooks/useFormat";
import styles from "./QueuedRow.styles";

// On a narrower screen the two buttons stack, to leave the words their room.
const ROOMY_WIDTH = 370;

/** An unfinished download, with its progress, why it is waiting, and its controls. */
export default function QueuedRow({ entry }) {
  const { artworkId, bytes, status, problem, repair } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const downloads = useDownloads();
  const artwork = useOpenedWork(artworkId)?.artwork;
  const waitingFor = useWaitingFor();
  const active = useDownloadActivity(({ activeId }) => activeId === artworkId);
  const received = useDownloadActivity((activity) => activity.received[artworkId] ?? 0);

  const title = artwork?.title ?? t("downloads.unfinished");
  // Only a verified file is all there.
  const share = Math.min(0.99, received / (bytes || 1));
  const state = status === "paused" ? status : (waitingFor ?? (active ? "downloading" : status));
  const facts = [
    repair && t("downloads.notReady"),
    problem ? t(`downloads.problems.${problem}`) : t(`downloads.states.${state}`),
    bytes > 0 && (received > 0 ? format.percent(share) : format.bytes(bytes)),
  ];
  const control = {
    queued: { icon: "pause-outline", label: t("downloads.pauseWork", { title }) },
    paused: { icon: "arrow-down-outline", label: t("downloads.resumeWork", { title }) },
    failed: { icon: "refresh-outline", label: t("downloads.retryWork", { title }) },
  }[status];
  const toggle = status === "queued" ? downloads.pause : downloads.resume;

  return (
    <Row
      leading={<ArtworkPicture artwork={artwork} />}
      title={title}
      subtitle={facts.filter(Boolean).join(" · ")}
      subtitleTone={problem ? "danger" : "secondary"}
      action={
        <View style={width / fontScale >= ROOMY_WIDTH && styles.sideBySide}>
          <IconButton {...control} size={20} tone="accent" onPress={() => toggle([artworkId])} />
          <IconButton
            icon="close"
            size={20}
            tone="secondary"
            label={t("downloads.cancelWork", { title })}
            onPress={() => downloads.remove([artworkId])}
          />
        </View>
      }
    >
      <ProgressBar value={share} label={title} style={styles.progress} />
    </Row>
  );
}
