import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { isTimeZone } from "../../../core/scheduleZones.js";
import { citiesQuery } from "../../api/weather";
import ChoiceRow from "../../components/ChoiceRow";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import Row from "../../components/Row";
import SearchField from "../../components/SearchField";
import Section from "../../components/Section";
import Sheet from "../../components/Sheet";
import { useServices } from "../../context/ServicesContext";
import { useDebounced } from "../../hooks/useDebounced";
import { useFormat } from "../../hooks/useFormat";
import { dotted } from "../screens/playerStatus";
import { useMinute } from "../screens/useMinute";
import { phoneZone, zoneCity } from "./scheduleWords";
import { useScheduleWords } from "./useScheduleWords";

const isSameZone = (one, other) => zoneCity(one).toLowerCase() === zoneCity(other).toLowerCase();

// People know their city better than its zone, so zones are found through the cities in them.
function ZoneChoices({ value, suggested, onChoose }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const words = useScheduleWords();
  const now = useMinute();
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim());
  const cities = useQuery({ ...citiesQuery(api, zoneCity(q)), enabled: Boolean(q) });

  function renderPlaces(places) {
    const zones = places
      .filter(({ tz }) => isTimeZone(tz))
      .filter(({ tz }, index, all) => all.findIndex((first) => isSameZone(first.tz, tz)) === index);
    if (zones.length === 0)
      return <EmptyState icon="search-outline" title={t("schedules.noZone")} />;

    return zones.map(({ tz, name }) => (
      <ChoiceRow
        key={tz}
        title={words.zone(tz)}
        subtitle={dotted(
          name !== zoneCity(tz) && name,
          t("schedules.now", { what: format.time(now, tz) }),
        )}
        selected={tz === value}
        onPress={() => onChoose(tz)}
      />
    ));
  }

  const typedZone = /\/|^utc$/i.test(q) ? [{ tz: q.includes("/") ? q : "UTC" }] : [];

  return (
    <>
      <SearchField label={t("schedules.searchZone")} value={typed} onChangeText={setTyped} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Section>
          {q ? (
            <QueryView query={cities}>
              {(found) => renderPlaces([...found, ...typedZone])}
            </QueryView>
          ) : (
            renderPlaces([value, suggested, phoneZone(), "UTC"].map((tz) => ({ tz })))
          )}
        </Section>
      </ScrollView>
    </>
  );
}

export default function ZoneField({ value, suggested, onChange }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const [choosing, setChoosing] = useState(false);

  function choose(tz) {
    setChoosing(false);
    onChange(tz);
  }

  return (
    <>
      <Row
        icon="globe-outline"
        title={t("schedules.zone")}
        subtitle={words.zone(value)}
        onPress={() => setChoosing(true)}
      />
      <Sheet tall visible={choosing} onClose={() => setChoosing(false)} title={t("schedules.zone")}>
        <ZoneChoices value={value} suggested={suggested} onChoose={choose} />
      </Sheet>
    </>
  );
}
