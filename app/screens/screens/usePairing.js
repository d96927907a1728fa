import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { SECOND } from "../../../core/clock.js";
import { pairPlayer } from "../../api/players";
import { useServices } from "../../context/ServicesContext";
import { keepPlayer } from "../../services/screenCache";
import { KEPT } from "../../services/serverData";

const LOCKED_UNTIL = [KEPT, "pairingLockedUntil"];

function secondsLocked(client, time) {
  const until = client.getQueryData(LOCKED_UNTIL) ?? 0;
  return Math.max(0, Math.round((until - time.now()) / SECOND));
}

/** Sends a code, and counts down `lockedSeconds` while the server has locked entry. */
export function usePairing(onPaired) {
  const { api, clock, time } = useServices();
  const client = useQueryClient();
  const [lockedSeconds, setLockedSeconds] = useState(() => secondsLocked(client, time));
  const locked = lockedSeconds > 0;

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (code) => pairPlayer(api, code),
    onSuccess(player) {
      keepPlayer(client, player);
      onPaired(player);
    },
    onError({ retryAfterSec }) {
      if (!retryAfterSec) return;
      client.setQueryData(LOCKED_UNTIL, time.now() + retryAfterSec * SECOND);
      setLockedSeconds(retryAfterSec);
    },
  });

  useEffect(() => {
    if (locked) return clock.every(SECOND, () => setLockedSeconds(secondsLocked(client, time)));
  }, [client, clock, time, locked]);

  return {
    pair: mutate,
    forgetError: () => error && reset(),
    busy: isPending,
    error: error?.retryAfterSec ? null : error,
    lockedSeconds,
  };
}
