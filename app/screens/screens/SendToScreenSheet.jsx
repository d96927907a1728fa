import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Sheet from "../../components/Sheet";
import { showToast } from "../../utils/showToast";
import SendTargets from "./SendTargets";

/** Sends `content`, an `{ artworkId }` or `{ playlistId }` called `title`, to a screen or group. */
export default function SendToScreenSheet({ visible, onClose, content, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function sent({ id, name }, route) {
    onClose();
    showToast(t("screens.send.done", { title, name }), {
      action: { label: t("screens.send.open"), onPress: () => navigation.navigate(route, { id }) },
    });
  }

  function pair() {
    onClose();
    navigation.navigate("Pair");
  }

  return (
    <Sheet tall visible={visible} onClose={onClose} title={t("screens.send.title")}>
      <SendTargets command={{ kind: "setContent", payload: content }} onSent={sent} onPair={pair} />
    </Sheet>
  );
}
