import { useState } from "react";

export function usePieceInputs({ place = null } = {}) {
  const [at] = useState(Date.now);
  return { at, place, weather: null };
}
