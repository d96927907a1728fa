import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { SECOND } from "../../../core/clock.js";
import { pairPlayer } from "../../api/players";
import { useServices } from "../../context/ServicesContext";
import { keepPlayer } from "../../services/screenCache";

/** Sends a code, and counts down `lockedSeconds` while the server has locked entry. */
export function usePairing(onPaired) {
  const { api, clock, time } = useServices();
  const client = useQueryClient();
  const [lock, setLock] = useState(null);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (code) => pairPlayer(api, code),
    onSuccess(player) {
      keepPlayer(client, player);
      onPaired(player);
    },
    onError({ retryAfterSec: seconds }) {
      if (seconds) setLock({ seconds, until: time.now() + seconds * SECOND });
    },
  });

  useEffect(() => {
    if (!lock) return;
    return clock.after(SECOND, () => {
      const seconds = Math.round((lock.until - time.now()) / SECOND);
      setLock(seconds > 0 ? { ...lock, seconds } : null);
    });
  }, [clock, time, lock]);

  return {
    pair: mutate,
    forgetError: () => error && reset(),
    busy: isPending,
    error: error?.retryAfterSec ? null : error,
    lockedSeconds: lock?.seconds ?? 0,
  };
}
