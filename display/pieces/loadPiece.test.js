import assert from "node:assert/strict";
import { test } from "node:test";
import { PIECES } from "../../core/pieces/catalogue.js";
import { loadPiece } from "./loadPiece.js";

test("a wall can load every piece in the catalogue, and no other", async () => {
  for (const piece of PIECES) assert.equal(await loadPiece(piece.id), piece);
  assert.equal(await loadPiece("from-a-later-release"), null);
});
