// East Asian characters take two columns of a terminal.
const WIDE = /[\p{sc=Han}\p{sc=Hangul}\u3000-\u30ff\uff01-\uff60]/gu;
const widthOf = (text) => [...text.replace(WIDE, "  ")].length;

// Titles and names come from artists, and must not steer the operator's terminal.
const printable = (value) => String(value ?? "").replace(/\p{Cc}+/gu, " ");

/** Lines up `rows`, each an array of cells, under `headings`. */
export function formatTable(headings, rows) {
  const lines = [headings, ...rows].map((cells) => cells.map(printable));
  const widths = headings.map((_, column) =>
    lines.reduce((widest, cells) => Math.max(widest, widthOf(cells[column])), 0),
  );
  const pad = (cell, column) => cell + " ".repeat(widths[column] - widthOf(cell));
  return lines.map((cells) => cells.map(pad).join("  ").trimEnd()).join("\n");
}
