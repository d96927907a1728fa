import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { scheduleDraft } from "../../../core/scheduleInput.js";
import { deleteSchedule, saveSchedule } from "../../api/schedules";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import LeaveGuard from "../../components/LeaveGuard";
import Notice from "../../components/Notice";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useOnline } from "../../hooks/useOnline";
import { useScreensMutation } from "../../hooks/useScreensMutation";
import { offerRetry } from "../../utils/offerRetry";
import { showToast } from "../../utils/showToast";
import NeedsInternet from "../screens/NeedsInternet";
import { useMinute } from "../screens/useMinute";
import PlaylistField from "./PlaylistField";
import { reviewDraft } from "./reviewDraft";
import styles from "./ScheduleEditor.styles";
import TimeField from "./TimeField";
import { useScheduleWords } from "./useScheduleWords";
import WeekdayPicker from "./WeekdayPicker";
import ZoneField from "./ZoneField";

function useRemovalWithUndo(entry) {
  const { t } = useTranslation();
  const restore = useScreensMutation(saveSchedule);
  const undo = () => restore.mutateAsync(entry).catch((error) => offerRetry(error, t, undo));
  return useScreensMutation(deleteSchedule, {
    onSuccess: () =>
      showToast(t("schedules.deleted"), { action: { label: t("common.undo"), onPress: undo } }),
  });
}

/** Edits the entry `id`, or a new one without it, starting from `initial`. */
export default function ScheduleForm({ id, initial, timetable, onDuplicate }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const online = useOnline();
  const now = useMinute();
  const save = useScreensMutation(saveSchedule);
  const remove = useRemovalWithUndo(initial);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: initial,
    resolver: zodResolver(scheduleDraft),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const draft = useWatch({ control });

  // A saved entry can be back in the list before this screen has gone.
  const saving = save.isPending || save.isSuccess;
  const others = saving ? [] : timetable.entries.filter((entry) => entry.id !== id);
  const { endsTooEarly, halves, overlapped } = reviewDraft(draft, others, now);

  const submit = handleSubmit((entry) =>
    save.mutate({ ...entry, id, splitAtMidnight: Boolean(halves) }),
  );
  const field = (name) => ({
    value: draft[name],
    onChange: (value) => setValue(name, value, { shouldDirty: true }),
    submitted: isSubmitted,
  });

  return (
    <>
      <PlaylistField playlists={timetable.playlists} {...field("playlistId")} />
      <WeekdayPicker {...field("weekdays")} />
      <Section>
        <TimeField label={t("schedules.start")} {...field("start")} />
        <TimeField isEnd label={t("schedules.end")} {...field("end")} />
        {endsTooEarly && <Notice tone="danger" message={t("schedules.endRule")} />}
        {overlapped && (
          <Notice
            tone="danger"
            message={t("schedules.overlap", {
              playlist: overlapped.playlistName,
              when: words.when(overlapped, draft.tz),
            })}
          />
        )}
      </Section>
      <ZoneField suggested={timetable.tz} {...field("tz")} />
      {halves && (
        <Row
          icon="moon-outline"
          title={t("schedules.split.title")}
          subtitle={halves.map((half) => words.when(half, draft.tz)).join("\n")}
        />
      )}
      <NeedsInternet />
      {overlapped ? null : <ErrorNotice error={save.error ?? remove.error} />}
      <Button
        label={halves ? t("schedules.split.action") : t("common.save")}
        busy={saving}
        disabled={!online || Boolean(overlapped) || (endsTooEarly && !halves)}
        onPress={submit}
      />
      {id && (
        <View style={styles.actions}>
          <Button
            variant="outline"
            icon="copy-outline"
            label={t("schedules.duplicate")}
            onPress={onDuplicate}
            style={styles.action}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t("common.delete")}
            busy={remove.isPending}
            disabled={!online}
            onPress={() => remove.mutate(id)}
            style={styles.action}
          />
        </View>
      )}
      <LeaveGuard unsaved={isDirty} finished={save.isSuccess || remove.isSuccess} />
    </>
  );
}
