import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { playerName } from "../../../core/players.js";
import { unpairPlayer } from "../../api/players";
import ConfirmSheet from "../../components/ConfirmSheet";
import IconButton from "../../components/IconButton";
import MenuSheet from "../../components/MenuSheet";
import NameForm from "../../components/NameForm";
import Sheet from "../../components/Sheet";
import { useOnline } from "../../hooks/useOnline";
import { useChangePlayer } from "../../hooks/usePlayers";
import { useScreensMutation } from "../../hooks/useScreensMutation";
import { offerRetry } from "../../utils/offerRetry";
import { useAdminGate } from "../deviceAdmin/useAdminGate";

export default function ScreenMenu({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const gate = useAdminGate(player);
  const change = useChangePlayer(player.id);
  const [open, setOpen] = useState(null);
  const [pass, setPass] = useState(null);
  const close = () => setOpen(null);
  const unpair = useScreensMutation((api) => unpairPlayer(api, player.id, pass.headers), {
    onSuccess: () => navigation.goBack(),
  });

  async function askToUnpair() {
    const granted = await gate.ask().catch((error) => offerRetry(error, t, askToUnpair));
    if (!granted) return;
    unpair.reset();
    setPass(granted);
    setOpen("unpair");
  }

  const items = [
    { icon: "pencil-outline", title: t("common.rename"), onPress: () => setOpen("rename") },
    {
      icon: "unlink-outline",
      title: t("screens.unpair.action"),
      danger: true,
      onPress: askToUnpair,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.more")}
        disabled={!online}
        onPress={() => setOpen("menu")}
      />
      <MenuSheet visible={open === "menu"} onClose={close} title={player.name} items={items} />
      <Sheet visible={open === "rename"} onClose={close} title={t("common.rename")}>
        <NameForm
          rule={playerName}
          initialName={player.name}
          onSave={(name) => change.mutateAsync({ name }).then(close)}
        />
      </Sheet>
      <ConfirmSheet
        visible={open === "unpair"}
        onClose={close}
        title={t("screens.unpair.title", { name: player.name })}
        message={t("screens.unpair.message")}
        confirmLabel={t("screens.unpair.action")}
        busy={unpair.isPending}
        error={unpair.error}
        onConfirm={unpair.mutate}
      />
      {gate.sheet}
    </>
  );
}
