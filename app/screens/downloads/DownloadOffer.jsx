import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { MAX_DOWNLOADS, missingSpace } from "../../../core/downloads.js";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import { totalBytes, useBytesReceived } from "../../hooks/useDownloadPlan";
import { useDownloads, useShelf } from "../../hooks/useDownloads";
import { useFormat } from "../../hooks/useFormat";
import { useFreeSpace } from "../../hooks/useFreeSpace";
import { useOnline } from "../../hooks/useOnline";
import SpaceCard from "./SpaceCard";

/** What downloading these works would take, anything that stands in the way, and the button. */
export default function DownloadOffer({ artworks, onStarted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const freeBytes = useFreeSpace();
  const { index, queue } = useShelf();
  const start = useMutation({ mutationFn: useDownloads().add, onSuccess: onStarted });

  const bytes = artworks.reduce((sum, { downloadBytes }) => sum + downloadBytes, 0);
  const ahead = queue.filter(({ status }) => status === "queued");
  const bytesAhead = totalBytes(ahead) - useBytesReceived(ahead);
  const missing = bytes > 0 && freeBytes !== null ? missingSpace(bytes + bytesAhead, freeBytes) : 0;
  const tooMany = Object.keys(index).length + queue.length + artworks.length > MAX_DOWNLOADS;
  const obstacle = [
    !online && t("downloads.needsInternet"),
    missing > 0 && t("downloads.needsSpace", { size: format.bytes(missing) }),
    tooMany && t("downloads.tooMany", { max: MAX_DOWNLOADS }),
  ].find(Boolean);

  return (
    <>
      {bytes > 0 ? (
        <SpaceCard bytes={bytes} freeBytes={freeBytes} share={bytes / freeBytes} />
      ) : null}
      <Text variant="caption" tone="secondary">
        {t("downloads.offlineRule")}
      </Text>
      {obstacle ? <Notice message={obstacle} /> : null}
      {start.isError ? <Notice tone="danger" message={t("downloads.couldNotStart")} /> : null}
      <Button
        icon="arrow-down-circle-outline"
        label={
          bytes > 0
            ? t("downloads.downloadSize", { size: format.bytes(bytes) })
            : t("downloads.download")
        }
        disabled={Boolean(obstacle)}
        busy={start.isPending}
        onPress={() => start.mutate(artworks)}
      />
    </>
  );
}
