import { herbier } from "./works/herbier/index.js";
import { highWindows } from "./works/highWindows/index.js";
import { kazatake } from "./works/kazatake/index.js";
import { longEvening } from "./works/longEvening/index.js";
import { patio } from "./works/patio/index.js";
import { schattenwerk } from "./works/schattenwerk/index.js";
import { yunseul } from "./works/yunseul/index.js";

export const PIECES = [longEvening, yunseul, kazatake, herbier, highWindows, schattenwerk, patio];

export const pieceById = (id) => PIECES.find((piece) => piece.id === id);

/** A piece published after this release was built is unknown to it, and shows as its thumbnail. */
export const knowsPiece = (id) => pieceById(id) !== undefined;
