// Letters that NFKD does not decompose into a base letter and a combining mark.
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Normalizes `text` for search: removes case, accents, width variants and punctuation. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ]/g, "")
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[\p{P}\p{Z}\p{C}]+/gu, " ")
    .trim()
    .normalize("NFC");
}
