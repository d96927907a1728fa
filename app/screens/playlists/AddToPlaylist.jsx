import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorNotice from "../../components/ErrorNotice";
import Icon from "../../components/Icon";
import Row from "../../components/Row";
import { usePlaylistEdits } from "../../hooks/usePlaylistEdits";
import { showToast } from "../../utils/showToast";
import NewPlaylistSheet from "./NewPlaylistSheet";
import PlaylistPickerSheet from "./PlaylistPickerSheet";

export default function AddToPlaylist({ artwork, visible, onClose }) {
  const { t } = useTranslation();
  const edits = usePlaylistEdits();
  const [naming, setNaming] = useState(false);

  function close() {
    setNaming(false);
    onClose();
  }

  function confirm({ name }) {
    close();
    showToast(t("playlists.added", { name }));
  }

  const add = useMutation({
    mutationFn: ({ id }) => edits.add(id, artwork.id),
    onSuccess: confirm,
  });

  function rowProps({ items }) {
    const holdsIt = items.some(({ artworkId }) => artworkId === artwork.id);
    if (!holdsIt) return { trailing: <Icon name="add" tone="secondary" /> };
    return {
      onPress: undefined,
      subtitle: t("playlists.alreadyIn"),
      trailing: <Icon name="checkmark" tone="accent" />,
    };
  }

  return (
    <>
      <PlaylistPickerSheet
        title={t("artwork.addToPlaylist")}
        visible={visible && !naming}
        onClose={close}
        onPick={add.mutate}
        rowProps={rowProps}
        header={
          <>
            <ErrorNotice error={add.error} />
            <Row
              icon="add-circle-outline"
              title={t("playlists.new")}
              onPress={() => setNaming(true)}
            />
          </>
        }
      />
      <NewPlaylistSheet
        visible={visible && naming}
        onClose={close}
        artworkIds={[artwork.id]}
        onCreated={confirm}
      />
    </>
  );
}
