import { useTranslation } from "react-i18next";
import { passwordInput } from "../../../core/accounts.js";
import { deleteAccount } from "../../api/accounts";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import Notice from "../../components/Notice";
import OfflineReason from "../../components/OfflineReason";
import PasswordField from "../../components/PasswordField";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useAccount } from "../../context/AccountContext";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { useSavingForm } from "../../hooks/useSavingForm";
import { showToast } from "../../utils/showToast";

export default function DeleteAccount() {
  const { t } = useTranslation();
  const { api, session, downloads } = useServices();
  const { access, artistId } = useAccount();
  const online = useOnline();
  const { control, save, submit } = useSavingForm({
    schema: passwordInput,
    defaultValues: { password: "" },
    async onSave({ password }) {
      await deleteAccount(api, password);
      await downloads.removeAll();
      await session.end();
      showToast(t("settings.deletion.done"));
    },
  });

  return (
    <Screen title={t("settings.deletion.title")}>
      <Text>{t("settings.deletion.warning")}</Text>
      <Section>
        <Notice
          tone="secondary"
          icon="albums-outline"
          message={t("settings.deletion.collection")}
        />
        {access.screens && (
          <Notice tone="secondary" icon="tv-outline" message={t("settings.deletion.screens")} />
        )}
        {artistId ? (
          <Notice tone="secondary" icon="brush-outline" message={t("settings.deletion.artist")} />
        ) : null}
        <Notice
          tone="secondary"
          icon="stats-chart-outline"
          message={t("settings.deletion.totals")}
        />
      </Section>
      <PasswordField control={control} enterKeyHint="done" />
      <ErrorNotice error={save.error} />
      <Button
        variant="danger"
        label={t("settings.deletion.action")}
        busy={save.isPending}
        disabled={!online}
        onPress={submit}
      />
      <OfflineReason message={t("settings.needsInternet")} />
    </Screen>
  );
}
