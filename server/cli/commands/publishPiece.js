import { PIECES, pieceById } from "../../../core/pieces/catalogue.js";
import { preparePiece } from "../../pieces/preparePiece.js";
import { addWork, defineWork } from "../workOptions.js";

const IDS = PIECES.map((piece) => piece.id).join(", ");

function readPiece(text) {
  const piece = pieceById(
    text
      .trim()
      .toLowerCase()
      .replace(/[\s_]+/g, "-"),
  );
  if (!piece) throw new Error(`No piece is called "${text}". Choose from: ${IDS}.`);
  return piece;
}

export const command = {
  name: "publish-piece",
  description: "add one of the real-time pieces as a work",
  define: (program) => defineWork(program.argument("<piece>", `one of ${IDS}`, readPiece)),

  async run(services, { args: [piece], options }) {
    return addWork(services, options, await preparePiece(piece, services.media));
  },
};
