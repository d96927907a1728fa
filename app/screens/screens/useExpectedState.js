import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { playerKey } from "../../api/players";
import { useServices } from "../../context/ServicesContext";
import { stateExpected } from "./orders";

/**
 * A screen's state as it will be once the orders on their way arrive. `expect(order, arrival)`
 * shows an order's result at once, and takes it back if `arrival` rejects.
 */
export function useExpectedState(player) {
  const { time } = useServices();
  const client = useQueryClient();
  const [awaited, setAwaited] = useState([]);
  const state = awaited[awaited.length - 1]?.state ?? player.state;

  function expect(order, arrival) {
    const expected = { order, state: stateExpected(state, order, time.now()) };
    const forget = () => setAwaited((list) => list.slice(list.indexOf(expected) + 1));
    setAwaited((list) => [...list, expected]);
    arrival
      .then(() => client.invalidateQueries({ queryKey: playerKey(player.id) }))
      .then(forget, forget);
    return arrival;
  }

  const sendingContent = awaited.some(({ order }) => order.artworks);
  return { state, sendingContent, expect };
}
