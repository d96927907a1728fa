import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { CODE_LENGTH, formatPairingCode, parsePairingCode } from "../../../core/pairingCode.js";
import Button from "../../components/Button";
import Notice from "../../components/Notice";
import Text from "../../components/Text";
import TextField from "../../components/TextField";
import { useServices } from "../../context/ServicesContext";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../hooks/useOnline";
import { errorMessage } from "../../utils/errorMessage";
import styles from "./Pair.styles";
import Scanner from "./Scanner";
import { usePairing } from "./usePairing";

const BLANK_CODE = formatPairingCode("·".repeat(CODE_LENGTH));
const LATIN_KEYS = Platform.select({ ios: "ascii-capable", android: "visible-password" });

/** A link's code is filled in but not sent: anyone can send a link. */
export default function CodeEntry({ linkedCode, onPaired }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const format = useFormat();
  const online = useOnline();
  const { pair, busy, error, forgetError, lockedSeconds } = usePairing(onPaired);
  const [typed, setTyped] = useState(formatPairingCode(linkedCode ?? ""));
  const [malformed, setMalformed] = useState(false);
  const locked = lockedSeconds > 0;
  const disabled = !online || locked;

  function send(code) {
    setMalformed(!code);
    if (!code) return;
    setTyped(formatPairingCode(code));
    pair(code);
  }

  function edit(text) {
    setTyped(text);
    setMalformed(false);
    forgetError();
  }

  function problem() {
    if (malformed) return t("screens.pair.codeRule");
    return error && online ? errorMessage(error, t) : undefined;
  }

  const submit = () => busy || send(parsePairingCode(typed));

  return (
    <>
      {online ? null : <Notice tone="danger" message={t("screens.pair.offline")} />}
      <Text selectable tone="secondary">
        {t("screens.pair.howTo", { address: `${apiUrl.replace(/^https?:\/\/|\/$/g, "")}/display` })}
      </Text>
      {linkedCode ? null : <Scanner disabled={disabled} onCode={send} />}
      <TextField
        label={t("screens.pair.code")}
        placeholder={BLANK_CODE}
        value={typed}
        onChangeText={edit}
        onSubmitEditing={submit}
        error={problem()}
        disabled={disabled}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYS}
        enterKeyHint="go"
        maxLength={40}
        inputStyle={styles.code}
      />
      {locked && (
        <Notice tone="danger" icon="lock-closed-outline" message={t("screens.pair.locked")} />
      )}
      <Button
        label={
          locked
            ? t("screens.pair.tryAgainIn", { time: format.duration(lockedSeconds) })
            : t("screens.pair.action")
        }
        busy={busy}
        disabled={disabled}
        onPress={submit}
      />
    </>
  );
}
