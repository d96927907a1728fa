import { airOf } from "../../core/pieces/air.js";

export function useBlendedAir(weather) {
  return airOf(weather);
}
