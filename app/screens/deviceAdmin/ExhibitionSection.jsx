import { useState } from "react";
import { useTranslation } from "react-i18next";
import ArtworkPicture from "../../components/ArtworkPicture";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import { useOnline } from "../../hooks/useOnline";
import ExhibitionSheet from "./ExhibitionSheet";
import Readiness, { storedSummary } from "./Readiness";
import { useAdminSettings } from "./useAdminSettings";

export default function ExhibitionSection({ admin, player, pass }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [{ offlineExhibition, exhibition }, change] = useAdminSettings(admin, pass);
  const [choosing, setChoosing] = useState(false);
  const { artworks, playlists, place } = player.state;

  function toggle(on) {
    if (on && !exhibition?.ready) setChoosing(true);
    else change({ offlineExhibition: on });
  }

  function pick({ id }) {
    setChoosing(false);
    change({ offlineExhibition: true, offlinePlaylistId: id });
  }

  return (
    <Section title={t("deviceAdmin.exhibition.title")}>
      <SwitchRow
        icon="cloud-offline-outline"
        title={t("deviceAdmin.exhibition.switch")}
        subtitle={t("deviceAdmin.exhibition.hint")}
        value={offlineExhibition}
        disabled={!online}
        onChange={toggle}
      />
      {offlineExhibition && exhibition ? (
        <>
          <Row
            leading={
              <ArtworkPicture
                artwork={artworks[playlists[exhibition.id]?.artworkIds[0]]}
                place={place}
              />
            }
            title={exhibition.name}
            subtitle={storedSummary(exhibition, t)}
            disabled={!online}
            onPress={() => setChoosing(true)}
          >
            <Readiness playlist={exhibition} player={player} />
          </Row>
          {exhibition.missingCount > 0 ? (
            <Notice
              tone="secondary"
              icon="sync-outline"
              message={t("deviceAdmin.exhibition.catchingUp")}
            />
          ) : null}
        </>
      ) : null}
      <ExhibitionSheet
        visible={choosing}
        player={player}
        chosenId={exhibition?.id}
        onPick={pick}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}
