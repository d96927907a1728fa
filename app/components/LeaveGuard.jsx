import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

/** Asks before an editor with `unsaved` changes is left, and leaves it once it is `finished`. */
export default function LeaveGuard({ unsaved, finished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(unsaved && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return (
    <ConfirmSheet
      visible={Boolean(leaving)}
      onClose={() => setLeaving(null)}
      title={t("screens.discard.title")}
      confirmLabel={t("screens.discard.action")}
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
}
