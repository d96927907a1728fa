import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      size={18}
      tone="secondary"
      label={t("common.clearSearch")}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      action={value ? clear : null}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      {...props}
    />
  );
}
