import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { citiesQuery } from "../../api/weather";
import ChoiceRow from "../../components/ChoiceRow";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import SearchField from "../../components/SearchField";
import Sheet from "../../components/Sheet";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { useDebounced } from "../../hooks/useDebounced";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import styles from "./CitySheet.styles";

function Matches({ search, selectedId, onSelect }) {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const now = useNow();
  const query = useQuery(citiesQuery(api, search, i18n.language));

  const row = (city) => (
    <ChoiceRow
      key={city.id}
      title={city.name}
      subtitle={`${city.countryName} · ${format.time(now, city.tz)}`}
      selected={city.id === selectedId}
      onPress={() => onSelect(city)}
    />
  );
  const none = (
    <EmptyState
      icon="search-outline"
      title={t("weather.city.none")}
      message={t("weather.city.noneHint")}
    />
  );
  return (
    <QueryView query={query}>{(cities) => (cities.length ? cities.map(row) : none)}</QueryView>
  );
}

function CitySearch(choice) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const search = useDebounced(typed.trim());
  return (
    <>
      <SearchField label={t("weather.city.search")} value={typed} onChangeText={setTyped} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {search ? (
          <Matches search={search} {...choice} />
        ) : (
          <Text tone="secondary" centered style={styles.note}>
            {t("weather.city.hint")}
          </Text>
        )}
        <Text variant="tiny" tone="secondary" centered style={styles.note}>
          {t("weather.city.credit")}
        </Text>
      </ScrollView>
    </>
  );
}

/** Closes itself once a city is chosen. */
export default function CitySheet({ visible, onClose, onSelect, selectedId }) {
  const { t } = useTranslation();
  function select(city) {
    onSelect(city);
    onClose();
  }
  return (
    <Sheet tall visible={visible} onClose={onClose} title={t("weather.city.choose")}>
      <CitySearch selectedId={selectedId} onSelect={select} />
    </Sheet>
  );
}
