import { useTranslation } from "react-i18next";
import { deleteSchedule } from "../../api/schedules";
import ConfirmSheet from "../../components/ConfirmSheet";
import QueryView from "../../components/QueryView";
import Row from "../../components/Row";
import Section from "../../components/Section";
import Skeleton from "../../components/Skeleton";
import { useSchedules } from "../../hooks/useSchedules";
import { useScreensMutation } from "../../hooks/useScreensMutation";
import { phoneZone } from "./scheduleWords";
import { useScheduleWords } from "./useScheduleWords";

async function deleteAll(api, entries) {
  for (const { id } of entries) await deleteSchedule(api, id);
}

/** Lists the entries that keep a playlist from being deleted. `onCleared` follows their removal. */
export default function PlaylistSchedulesSheet({ visible, onClose, playlist, onCleared }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const query = useSchedules({ playlistId: playlist.id }, { enabled: visible, staleTime: 0 });
  const clear = useScreensMutation(deleteAll, { onSuccess: () => onCleared() });

  const renderEntry = (entry) => (
    <Row
      key={entry.id}
      icon={entry.targetType === "group" ? "grid-outline" : "tv-outline"}
      title={entry.targetName}
      subtitle={words.when(entry, phoneZone())}
    />
  );

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t("schedules.inUse.title")}
      message={t("schedules.inUse.message", { name: playlist.name })}
      confirmLabel={t("schedules.inUse.action")}
      busy={clear.isPending || query.isLoading}
      error={clear.error}
      onConfirm={() => clear.mutate(query.data ?? [])}
    >
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(entries) => <Section>{entries.map(renderEntry)}</Section>}
      </QueryView>
    </ConfirmSheet>
  );
}
