import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet";
import Row from "../../components/Row";
import { useServices } from "../../context/ServicesContext";

export default function SignOutRow() {
  const { t } = useTranslation();
  const { session, downloads } = useServices();
  const [{ asking, count }, setQuestion] = useState({ asking: false, count: 0 });
  const signOut = useMutation({
    async mutationFn() {
      await downloads.removeAll();
      await session.signOut();
    },
  });

  return (
    <>
      <Row
        icon="log-out-outline"
        title={t("settings.signOut.action")}
        trailing={null}
        onPress={() => setQuestion({ asking: true, count: downloads.count() })}
      />
      <ConfirmSheet
        title={t("settings.signOut.question")}
        message={
          count > 0
            ? t("settings.signOut.removesDownloads", { count })
            : t("settings.signOut.message")
        }
        confirmLabel={t("settings.signOut.action")}
        danger={count > 0}
        busy={signOut.isPending}
        error={signOut.error}
        visible={asking}
        onConfirm={signOut.mutate}
        onClose={() => setQuestion({ asking: false, count })}
      />
    </>
  );
}
