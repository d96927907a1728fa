import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import Row from "../../components/Row";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useOnline } from "../../hooks/useOnline";
import { getStatusLine, isOnline } from "./playerStatus";
import StatusLine from "./StatusLine";

export function PlayerPicture({ player, style }) {
  return (
    <ArtworkPicture
      artwork={player.nowPlayingArtwork}
      place={player.city}
      dimmed={!isOnline(player)}
      icon="tv-outline"
      style={style}
    />
  );
}

export default function PlayerRow({ player, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isPhoneOnline = useOnline();
  return (
    <Row leading={<PlayerPicture player={player} />} title={player.name} {...row}>
      <StatusLine {...getStatusLine(player, { t, format, now, isPhoneOnline })} />
    </Row>
  );
}
