import { useState } from "react";
import { useTranslation } from "react-i18next";
import { parsePairingCode } from "../../../core/pairingCode.js";
import Screen from "../../components/Screen";
import CodeEntry from "./CodeEntry";
import NameNewScreen from "./NameNewScreen";

export default function Pair({ navigation, route }) {
  const { t } = useTranslation();
  const [player, setPlayer] = useState(null);
  const linkedCode = parsePairingCode(String(route.params?.code ?? ""));

  return (
    <Screen title={player ? t("screens.pair.nameTitle") : t("screens.add")}>
      {player ? (
        <NameNewScreen
          player={player}
          onNamed={() => navigation.replace("ScreenDetail", { id: player.id })}
        />
      ) : (
        <CodeEntry key={linkedCode} linkedCode={linkedCode} onPaired={setPlayer} />
      )}
    </Screen>
  );
}
