// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ð: "d", ł: "l", ı: "i", ς: "σ" };
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Text as search compares it: no case, accents, width variants, apostrophes or punctuation. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ]/g, "")
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(/[\p{P}\p{Z}\p{C}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

/** A name as it is stored: composed, on one line, with single spaces. */
export const tidyName = (name) => name.normalize("NFC").replace(/\s+/g, " ").trim();
