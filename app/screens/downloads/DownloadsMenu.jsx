import { useTranslation } from "react-i18next";
import MenuSheet from "../../components/MenuSheet";
import { useDownloads, useShelf } from "../../hooks/useDownloads";

export default function DownloadsMenu({ onDelete, ...sheet }) {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const queue = useShelf((shelf) => shelf.queue);
  const idsWhere = (test) => queue.filter(test).map(({ artworkId }) => artworkId);
  const running = idsWhere(({ status }) => status === "queued");
  const stopped = idsWhere(({ status }) => status !== "queued");

  const items = [
    running.length > 0 && {
      icon: "pause-outline",
      title: t("downloads.pauseAll"),
      onPress: () => downloads.pause(running),
    },
    stopped.length > 0 && {
      icon: "arrow-down-outline",
      title: t("downloads.resumeAll"),
      onPress: () => downloads.resume(stopped),
    },
    {
      danger: true,
      icon: "trash-outline",
      title: t("downloads.deleteAll"),
      onPress: () => onDelete({ ids: downloads.ids(), question: t("downloads.confirmDeleteAll") }),
    },
  ];
  return <MenuSheet title={t("downloads.title")} items={items} {...sheet} />;
}
