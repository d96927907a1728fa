import { longEvening } from "./works/longEvening/index.js";

export const PIECES = [longEvening];

export const pieceById = (id) => PIECES.find((piece) => piece.id === id);

/** A piece published after this release was built is unknown to it, and shows as its thumbnail. */
export const knowsPiece = (id) => pieceById(id) !== undefined;
