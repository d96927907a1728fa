import { useTranslation } from "react-i18next";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import Sheet from "./Sheet";
import Text from "./Text";

export default function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  danger = true,
  busy,
  error,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <ErrorNotice error={error} />
      <Button
        variant={danger ? "danger" : "primary"}
        label={confirmLabel}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <Button variant="outline" label={t("common.cancel")} onPress={sheet.onClose} />
    </Sheet>
  );
}
