import { useTranslation } from "react-i18next";
import Text from "../../components/Text";
import Storing from "./Storing";

export function storedSummary({ itemCount, storedCount }, t) {
  if (itemCount === 0) return t("deviceAdmin.exhibition.empty");
  return t("deviceAdmin.stored", { stored: storedCount, count: itemCount });
}

/** What keeps a playlist from being whole on the player. */
export default function Readiness({ playlist, player }) {
  const { t } = useTranslation();
  const { lockedCount, missingCount, missingTitles } = playlist;
  const titles = missingTitles.join(" · ");
  const more = missingCount - missingTitles.length;

  return (
    <>
      {lockedCount > 0 ? (
        <Text variant="caption" tone="accent">
          {t("deviceAdmin.exhibition.locked", { count: lockedCount })}
        </Text>
      ) : null}
      {missingCount > 0 ? (
        <>
          <Text variant="caption" tone="secondary">
            {more > 0
              ? t("deviceAdmin.exhibition.missingMore", { titles, more })
              : t("deviceAdmin.exhibition.missing", { titles })}
          </Text>
          <Storing playlist={playlist} player={player} />
        </>
      ) : null}
    </>
  );
}
