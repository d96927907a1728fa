// A wall fetches only the piece that it is to show.
const MODULES = new Map([
  ["long-evening", () => import("../../core/pieces/works/longEvening/index.js")],
  ["yunseul", () => import("../../core/pieces/works/yunseul/index.js")],
  ["kazatake", () => import("../../core/pieces/works/kazatake/index.js")],
  ["herbier", () => import("../../core/pieces/works/herbier/index.js")],
  ["high-windows", () => import("../../core/pieces/works/highWindows/index.js")],
  ["schattenwerk", () => import("../../core/pieces/works/schattenwerk/index.js")],
  ["patio", () => import("../../core/pieces/works/patio/index.js")],
]);

/** The piece with this id, or null if it is newer than this display. */
export async function loadPiece(id) {
  const exported = await MODULES.get(id)?.();
  return Object.values(exported ?? {}).find((piece) => piece.id === id) ?? null;
}
