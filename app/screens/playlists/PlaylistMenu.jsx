import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { playlistName } from "../../../core/playlists.js";
import ConfirmSheet from "../../components/ConfirmSheet";
import MenuSheet from "../../components/MenuSheet";
import NameForm from "../../components/NameForm";
import Sheet from "../../components/Sheet";
import { usePlaylistEdits } from "../../hooks/usePlaylistEdits";
import PlaylistSchedulesSheet from "../schedules/PlaylistSchedulesSheet";

/** Renaming and deleting. `sheet` is "menu", "rename", "delete", "schedules" or null. */
export default function PlaylistMenu({ playlist, sheet, onSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = usePlaylistEdits();
  const close = () => onSheet(null);
  const shown = (name) => ({ visible: sheet === name, onClose: close });
  const isInUse = (error) => error?.code === "playlist_in_use";

  const destroy = useMutation({
    mutationFn: () => edits.destroy(playlist.id),
    onSuccess() {
      close();
      navigation.goBack();
    },
    onError: (error) => onSheet(isInUse(error) ? "schedules" : "delete"),
  });

  return (
    <>
      <MenuSheet
        title={playlist.name}
        items={[
          { icon: "create-outline", title: t("common.rename"), onPress: () => onSheet("rename") },
          {
            icon: "trash-outline",
            title: t("playlists.delete"),
            danger: true,
            onPress: () => onSheet("delete"),
          },
        ]}
        {...shown("menu")}
      />
      <Sheet title={t("common.rename")} {...shown("rename")}>
        <NameForm
          rule={playlistName}
          initialName={playlist.name}
          onSave={(name) => edits.rename(playlist.id, name).then(close)}
        />
      </Sheet>
      <ConfirmSheet
        title={t("playlists.deleteTitle", { name: playlist.name })}
        message={t("playlists.deleteMessage")}
        confirmLabel={t("common.delete")}
        busy={destroy.isPending}
        error={isInUse(destroy.error) ? null : destroy.error}
        onConfirm={destroy.mutate}
        {...shown("delete")}
      />
      {isInUse(destroy.error) && (
        <PlaylistSchedulesSheet
          playlist={playlist}
          onCleared={() => destroy.mutate()}
          {...shown("schedules")}
        />
      )}
    </>
  );
}
