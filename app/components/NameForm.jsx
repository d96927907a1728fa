import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSavingForm } from "../hooks/useSavingForm";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import FormField from "./FormField";

/** Asks for one name. `rule` is its zod schema; `onSave(name)` returns a promise. */
export default function NameForm({ rule, initialName = "", saveLabel, onSave }) {
  const { t } = useTranslation();
  const { control, save, submit } = useSavingForm({
    schema: z.object({ name: rule }),
    defaultValues: { name: initialName },
    onSave: ({ name }) => onSave(name),
  });

  return (
    <>
      <FormField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={t("common.name")}
        invalidMessage={t("common.nameRule", { max: rule.maxLength })}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={save.error} />
      <Button label={saveLabel ?? t("common.save")} busy={save.isPending} onPress={submit} />
    </>
  );
}
