import { formatPairingCode } from "../../core/pairingCode.js";
import { useTranslation } from "../hooks/useTranslation.js";
import QrCode from "./QrCode.jsx";
import "./PairingScreen.css";

/** `code` is null while the server is out of reach, since no code would work then. */
export default function PairingScreen({ code, qr }) {
  const t = useTranslation();
  return (
    <div className="pairing">
      {code && <QrCode drawing={qr} label={t("display.qrCode")} />}
      <div className="pairing-words" aria-live="polite">
        <p className="pairing-name">{t("display.name")}</p>
        {code ? (
          <p className="pairing-code">{formatPairingCode(code)}</p>
        ) : (
          <p className="pairing-state">{t("display.connecting")}</p>
        )}
        <p className="pairing-hint">
          {code ? t("display.pairingHint") : t("display.connectingHint")}
        </p>
      </div>
    </div>
  );
}
