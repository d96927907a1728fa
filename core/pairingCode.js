import { MINUTE } from "./clock.js";

export const CODE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE;
export const PAIRING_LOCK = { tries: 5, withinMs: 10 * MINUTE, lockMs: 5 * MINUTE };

const WHOLE_CODE = /^[A-Z2-9]{8}$/;
const CODE_IN_LINK = /^\s*oriel:\/\/pair\/?\?(?:[^#]*&)?code=([^&#]*)/i;

/** What was typed, without separators, in capitals, and with 0 and 1 read as O and I. */
function normalizePairingCode(text) {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s._·・ー\u2010-\u2015\u2212-]/g, "")
    .replace(/0/g, "O")
    .replace(/1/g, "I");
}

/** The code in typed text or in a scanned link, or null if it holds none. */
export function parsePairingCode(text) {
  const code = normalizePairingCode(CODE_IN_LINK.exec(text)?.[1] ?? text);
  return WHOLE_CODE.test(code) ? code : null;
}

export const formatPairingCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`.trim();

export const pairingLink = (code) => `oriel://pair?code=${code}`;
