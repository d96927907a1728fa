import { useTranslation } from "react-i18next";
import { useShelf } from "../hooks/useDownloads";
import { useOfflineAccess } from "../hooks/useOfflineAccess";
import Badge from "./Badge";

function Mark({ download, ...badge }) {
  const { t } = useTranslation();
  const { icon, warns, words } = useOfflineAccess(download);
  return (
    <Badge
      iconOnly
      icon={icon}
      iconTone="accent"
      label={warns ? words : t("downloads.downloaded")}
      {...badge}
    />
  );
}

/** Marks a work that is stored on this phone. A withdrawn one already wears the lock. */
export default function DownloadedMark({ artworkId, ...badge }) {
  const download = useShelf(({ index }) => index[artworkId]);
  return download && !download.withdrawn ? <Mark download={download} {...badge} /> : null;
}
