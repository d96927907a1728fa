import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { sendGroupCommand } from "../../api/commands";
import { useServices } from "../../context/ServicesContext";
import { offerRetry } from "../../utils/offerRetry";
import { showToast } from "../../utils/showToast";
import { outcomeLines } from "./groupStatus";

/** Sends commands to groups. `outcome` holds who missed the last one, and `retry` tries those. */
export function useGroupCommands({ onReachedAll } = {}) {
  const { t } = useTranslation();
  const services = useServices();
  const [outcome, setOutcome] = useState(null);
  const [retrying, setRetrying] = useState(false);
  const watched = useRef(false);

  useEffect(() => {
    watched.current = true;
    return () => {
      watched.current = false;
    };
  }, []);

  function conclude(result) {
    const reachedAll = result.missed.length === 0;
    setOutcome(reachedAll ? null : result);
    if (reachedAll) return onReachedAll?.(result.group);
    if (watched.current) return;

    // A silent screen takes 15 seconds to fail, and the person may have moved on by then.
    const action = { label: t("common.retry"), onPress: () => retry(result) };
    showToast(outcomeLines(result, t), { failed: true, action });
  }

  async function send(group, command) {
    conclude({ group, command, ...(await sendGroupCommand(services, group.id, command)) });
  }

  function retry(result) {
    const playerIds = result.missed.map(({ playerId }) => playerId);
    setRetrying(true);
    sendGroupCommand(services, result.group.id, { ...result.command, playerIds })
      .then(({ missed }) => conclude({ ...result, missed }))
      .catch((error) => offerRetry(error, t, () => retry(result)))
      .finally(() => setRetrying(false));
  }

  return { send, outcome, retry, retrying };
}
