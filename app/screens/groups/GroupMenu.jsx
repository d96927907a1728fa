import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { groupInput } from "../../../core/players.js";
import { deleteGroup, saveGroup } from "../../api/groups";
import ConfirmSheet from "../../components/ConfirmSheet";
import IconButton from "../../components/IconButton";
import MenuSheet from "../../components/MenuSheet";
import NameForm from "../../components/NameForm";
import Sheet from "../../components/Sheet";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import { useScreensMutation } from "../../hooks/useScreensMutation";

export default function GroupMenu({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const rename = useScreensMutation(saveGroup, { onSuccess: close });
  const remove = useScreensMutation(deleteGroup, { onSuccess: () => navigation.goBack() });
  const { id, name, scheduleCount } = group;

  const items = [
    { icon: "pencil-outline", title: t("common.rename"), onPress: () => setOpen("rename") },
    {
      icon: "trash-outline",
      title: t("groups.delete.action"),
      danger: true,
      onPress: () => setOpen("delete"),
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
      <MenuSheet visible={open === "menu"} onClose={close} title={name} items={items} />
      <Sheet visible={open === "rename"} onClose={close} title={t("common.rename")}>
        <NameForm
          rule={groupInput.shape.name}
          initialName={name}
          onSave={(newName) => rename.mutateAsync({ id, name: newName })}
        />
      </Sheet>
      <ConfirmSheet
        visible={open === "delete"}
        onClose={close}
        title={t("groups.delete.title", { name })}
        message={t("groups.delete.message")}
        confirmLabel={t("groups.delete.action")}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(id)}
      >
        {scheduleCount > 0 && <Text>{t("groups.delete.schedules", { count: scheduleCount })}</Text>}
      </ConfirmSheet>
    </>
  );
}
