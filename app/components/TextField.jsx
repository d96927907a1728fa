import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { colors } from "../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";
import styles from "./TextField.styles";

export default function TextField({
  label,
  hideLabel,
  icon,
  action,
  hint,
  error,
  secret,
  disabled,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {hideLabel ? null : (
        <Text aria-hidden variant="chip" tone="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} tone="secondary" /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          readOnly={disabled}
          secureTextEntry={secret && !revealed}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.8}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyle]}
          {...(secret && { autoCapitalize: "none", autoCorrect: false })}
          {...input}
        />
        {secret ? (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? t("common.hideTyping") : t("common.showTyping")}
            size={20}
            tone="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        ) : (
          action
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
