import { useState } from "react";
import { useTranslation } from "react-i18next";
import { playerName } from "../../../core/players.js";
import ChipGroup from "../../components/ChipGroup";
import NameForm from "../../components/NameForm";
import Notice from "../../components/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useChangePlayer } from "../../hooks/usePlayers";

const ROOMS = ["livingRoom", "hall", "lobby", "office"];

export default function NameNewScreen({ player, onNamed }) {
  const { t } = useTranslation();
  const change = useChangePlayer(player.id);
  const [suggested, setSuggested] = useState(player.name);
  const rooms = ROOMS.map((room) => t(`screens.pair.rooms.${room}`));
  useAnnouncement(t("screens.pair.paired"));

  async function save(name) {
    if (name !== player.name) await change.mutateAsync({ name });
    onNamed();
  }

  return (
    <>
      <Notice icon="checkmark-circle-outline" message={t("screens.pair.paired")} />
      <ChipGroup
        label={t("screens.pair.suggestions")}
        options={rooms.map((room) => ({ value: room, label: room }))}
        value={suggested}
        onChange={setSuggested}
      />
      <NameForm
        key={suggested}
        rule={playerName}
        initialName={suggested}
        saveLabel={t("common.done")}
        onSave={save}
      />
    </>
  );
}
