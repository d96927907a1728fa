import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { keepsPlaylists } from "../../../core/access.js";
import ActionTile from "../../components/ActionTile";
import ActionTiles from "../../components/ActionTiles";
import Button from "../../components/Button";
import DownloadAction from "../../components/DownloadAction";
import Notice from "../../components/Notice";
import OfflineReason from "../../components/OfflineReason";
import Section from "../../components/Section";
import { useAccount } from "../../context/AccountContext";
import { useOnline } from "../../hooks/useOnline";
import { useWorkAccess } from "../../hooks/useWorkAccess";
import AddToPlaylist from "../playlists/AddToPlaylist";
import SendToScreenSheet from "../screens/SendToScreenSheet";

export default function ArtworkActions({ artwork }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const online = useOnline();
  const { onPhone, onScreens } = useWorkAccess();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const sendable = onScreens(artwork);
  const play = {
    icon: "play-outline",
    label: t("artwork.playFullScreen"),
    onPress: () => navigation.navigate("Player", { artworkId: artwork.id }),
  };

  return (
    <Section>
      {!onPhone(artwork) && (
        <Notice
          icon="lock-closed-outline"
          message={sendable ? t("artwork.onlyOnScreens") : t("artwork.notInAccess")}
        />
      )}
      {sendable ? (
        <Button
          icon="tv-outline"
          label={t("artwork.sendToScreen")}
          disabled={!online}
          onPress={() => setSheet("send")}
        />
      ) : (
        <Button {...play} />
      )}
      <ActionTiles>
        {sendable && <ActionTile {...play} />}
        {keepsPlaylists(account) && (
          <ActionTile
            icon="add-circle-outline"
            label={t("artwork.addToPlaylist")}
            disabled={!online}
            onPress={() => setSheet("add")}
          />
        )}
        {onPhone(artwork) && <DownloadAction artworks={[artwork]} />}
      </ActionTiles>
      {keepsPlaylists(account) && <OfflineReason message={t("playlists.needsInternet")} />}
      {keepsPlaylists(account) && (
        <AddToPlaylist artwork={artwork} visible={sheet === "add"} onClose={close} />
      )}
      {sendable && (
        <SendToScreenSheet
          content={{ artworkId: artwork.id }}
          title={artwork.title}
          visible={sheet === "send"}
          onClose={close}
        />
      )}
    </Section>
  );
}
