import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_GROUP_MEMBERS, groupInput } from "../../../core/players.js";
import { saveGroup } from "../../api/groups";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import LeaveGuard from "../../components/LeaveGuard";
import Notice from "../../components/Notice";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import { useGroup } from "../../hooks/useGroups";
import { useOnline } from "../../hooks/useOnline";
import { useScreensMutation } from "../../hooks/useScreensMutation";
import { space } from "../../theme";
import NeedsInternet from "../screens/NeedsInternet";
import styles from "./GroupEditor.styles";
import MemberPicker from "./MemberPicker";

function GroupForm({ group: { id, name, playerIds } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useScreensMutation(saveGroup);
  const { control, handleSubmit } = useForm({
    defaultValues: { name, playerIds },
    resolver: zodResolver(groupInput),
  });
  const { isDirty } = useFormState({ control });
  const {
    field: { value: members, onChange: setMembers },
    fieldState: { invalid: tooMany },
  } = useController({ control, name: "playerIds" });

  return (
    <>
      <MemberPicker groupId={id} value={members} onChange={setMembers}>
        <FormField
          control={control}
          name="name"
          label={t("common.name")}
          placeholder={t("groups.nameExample")}
          invalidMessage={t("common.nameRule", { max: groupInput.shape.name.maxLength })}
          enterKeyHint="done"
        />
      </MemberPicker>
      {tooMany && (
        <Notice tone="danger" message={t("groups.tooMany", { max: MAX_GROUP_MEMBERS })} />
      )}
      <NeedsInternet />
      <ErrorNotice error={save.error} />
      <Button
        label={id ? t("common.save") : t("common.create")}
        busy={save.isPending}
        disabled={!online}
        onPress={handleSubmit((values) => save.mutate({ id, ...values }))}
      />
      <LeaveGuard unsaved={isDirty} finished={save.isSuccess} />
    </>
  );
}

export default function GroupEditor({ route }) {
  const { t } = useTranslation();
  const { id, playerId } = route.params ?? {};
  const { bottom } = useSafeAreaInsets();
  const query = useGroup(id);

  return (
    <Screen scroll={false} title={id ? t("groups.edit") : t("groups.new")}>
      <View style={[styles.page, { paddingBottom: bottom + space.md }]}>
        {id ? (
          <QueryView query={query}>{(group) => <GroupForm group={group} />}</QueryView>
        ) : (
          <GroupForm group={{ name: "", playerIds: playerId ? [playerId] : [] }} />
        )}
      </View>
    </Screen>
  );
}
