import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ChipGroup from "../../components/ChipGroup";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { useDebounced } from "../../hooks/useDebounced";
import Catalogue from "./Catalogue";
import styles from "./Discover.styles";

export default function Discover() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [type, setType] = useState(undefined);
  const search = useDebounced(typed.trim());

  function showEverything() {
    setTyped("");
    setType(undefined);
  }

  return (
    <Screen large wide scroll={false} title={t("common.tabs.discover")}>
      <View style={styles.filters}>
        <SearchField label={t("discover.search")} value={typed} onChangeText={setTyped} />
        <ChipGroup
          label={t("artwork.type")}
          value={type}
          onChange={setType}
          options={[
            { value: undefined, label: t("discover.all") },
            { value: "video", label: t("common.types.video") },
            { value: "realtime", label: t("common.types.realtime") },
          ]}
        />
      </View>
      <Catalogue type={type} search={search} onShowEverything={showEverything} />
    </Screen>
  );
}
