import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { readinessQuery } from "../../api/deviceAdmin";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { errorMessage } from "../../utils/errorMessage";
import PlaylistPickerSheet from "../playlists/PlaylistPickerSheet";
import Readiness, { storedSummary } from "./Readiness";

/** Whole playlists can be picked; the others say what is missing and offer to store it. */
export default function ExhibitionSheet({ player, chosenId, ...sheet }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const readiness = useQuery({ ...readinessQuery(api, player.id), enabled: sheet.visible });

  function rowProps({ id }) {
    const playlist = readiness.data?.get(id);
    if (!playlist) return { onPress: undefined };
    const subtitle = storedSummary(playlist, t);
    if (!playlist.ready) {
      return {
        subtitle,
        onPress: undefined,
        children: <Readiness playlist={playlist} player={player} />,
      };
    }
    const chosen = id === chosenId;
    return {
      subtitle,
      role: "radio",
      "aria-checked": chosen,
      trailing: (
        <Icon
          name={chosen ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          tone={chosen ? "accent" : "muted"}
        />
      ),
    };
  }

  const header = readiness.error ? (
    <Notice
      tone="danger"
      message={errorMessage(readiness.error, t)}
      action={
        <Button
          small
          variant="text"
          label={t("common.retry")}
          onPress={() => readiness.refetch()}
        />
      }
    />
  ) : (
    <Text tone="secondary">
      {readiness.data?.size === 0
        ? t("deviceAdmin.exhibition.noPlaylists")
        : t("deviceAdmin.exhibition.rule")}
    </Text>
  );

  return (
    <PlaylistPickerSheet
      title={t("deviceAdmin.exhibition.choose")}
      header={header}
      rowProps={rowProps}
      {...sheet}
    />
  );
}
