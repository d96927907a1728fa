import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cueAt } from "../../../core/programme.js";
import ArtworkPicture from "../../components/ArtworkPicture";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useCatalogue } from "../../hooks/useArtworks";
import { usePlaylists } from "../../hooks/usePlaylists";
import styles from "./ContentChoice.styles";
import ContentSheet from "./ContentSheet";
import { showArtwork, showPlaylist } from "./orders";
import { useMinute } from "./useMinute";

const OFFERED_PLAYLISTS = 3;
const OFFERED = 6;

function Offers({ playlists, onChoose }) {
  const { t } = useTranslation();
  const { data: works = [] } = useCatalogue();
  const orders = [
    ...playlists
      .filter(({ playableCount }) => playableCount > 0)
      .slice(0, OFFERED_PLAYLISTS)
      .map(showPlaylist),
    ...works.filter(({ licensed }) => licensed).map(showArtwork),
  ].slice(0, OFFERED);
  if (orders.length === 0) return null;

  function renderOffer(order) {
    const { playlist, artworks } = order;
    const [artwork] = artworks;
    return (
      <Touchable
        haptic
        key={(playlist ?? artwork).id}
        onPress={() => onChoose(order)}
        style={styles.offer}
      >
        <ArtworkPicture artwork={artwork} style={styles.picture} />
        <View>
          <Text variant="chip" numberOfLines={1}>
            {playlist?.name ?? artwork.title}
          </Text>
          <Text variant="tiny" tone="secondary" numberOfLines={1}>
            {playlist ? t("common.works", { count: playlist.itemCount }) : artwork.artistName}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Section title={t("screens.content.offers")}>
      <View style={styles.offers}>{orders.map(renderOffer)}</View>
    </Section>
  );
}

/** The way to other content. A wall with nothing to show is offered some, one tap away. */
export default function ContentChoice({ remote }) {
  const { t } = useTranslation();
  const { data: playlists = [] } = usePlaylists();
  const [choosing, setChoosing] = useState(false);
  const blank = !cueAt(remote.state, useMinute());

  return (
    <>
      {blank && remote.ready && <Offers playlists={playlists} onChoose={remote.send} />}
      <Row
        icon="images-outline"
        title={t("screens.content.choose")}
        disabled={!remote.ready}
        onPress={() => setChoosing(true)}
      />
      <ContentSheet visible={choosing} onClose={() => setChoosing(false)} onChoose={remote.send} />
    </>
  );
}
