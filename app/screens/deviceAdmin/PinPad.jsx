import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { PIN_MAX_DIGITS, PIN_MIN_DIGITS } from "../../../core/pin.js";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import PinDots from "./PinDots";
import styles from "./PinPad.styles";

const ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const SHORT_SCREEN = 760;

/** A keypad for 4 to 8 digits. `problem` is said aloud and shakes the dots; `note` is quiet. */
export default function PinPad({
  emblem,
  prompt,
  problem,
  note,
  submitLabel,
  busy,
  disabled,
  onSubmit,
}) {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const short = useWindowDimensions().height < SHORT_SCREEN;
  useAnnouncement(problem ?? prompt);

  const key = [styles.key, short && styles.shortKey];
  const complete = pin.length >= PIN_MIN_DIGITS && !disabled;

  function submit() {
    setPin("");
    onSubmit(pin);
  }

  const digitKey = (digit) => (
    <Touchable
      key={digit}
      haptic
      disabled={disabled || busy}
      style={[key, styles.digitKey]}
      pressedStyle={styles.pressed}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_MAX_DIGITS))}
    >
      <Text variant="figure" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.pad, short && styles.shortPad]}>
      {short ? null : emblem}
      <Text variant="label" centered>
        {prompt}
      </Text>
      <PinDots count={pin.length} refused={Boolean(problem) && pin === ""} />
      <Text
        role={problem ? "alert" : undefined}
        variant="caption"
        tone={problem ? "danger" : "accent"}
        centered
        tabular
        style={styles.message}
      >
        {problem ?? note}
      </Text>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          haptic
          aria-label={t("deviceAdmin.pin.deleteDigit")}
          disabled={pin === ""}
          style={key}
          onPress={() => setPin((typed) => typed.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
        {digitKey("0")}
        <Touchable
          haptic
          aria-label={submitLabel}
          aria-busy={busy}
          disabled={!complete}
          style={[key, styles.submitKey, complete && styles.ready]}
          onPress={submit}
        >
          {busy ? (
            <ActivityIndicator aria-hidden size={22} />
          ) : (
            <Icon name="arrow-forward" size={26} tone={complete ? "accent" : "text"} />
          )}
        </Touchable>
      </View>
    </View>
  );
}
