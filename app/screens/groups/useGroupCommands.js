import { useState } from "react";
import { useTranslation } from "react-i18next";
import { sendGroupCommand } from "../../api/commands";
import { useServices } from "../../context/ServicesContext";
import { offerRetry } from "../../utils/offerRetry";

/** Sends commands to groups. `outcome` holds who missed the last one, and `retry` tries those. */
export function useGroupCommands({ onReachedAll } = {}) {
  const { t } = useTranslation();
  const services = useServices();
  const [outcome, setOutcome] = useState(null);
  const [retrying, setRetrying] = useState(false);

  function conclude(result) {
    setOutcome(result.missed.length > 0 ? result : null);
    if (result.missed.length === 0) onReachedAll?.(result.group);
  }

  async function send(group, command) {
    conclude({ group, command, ...(await sendGroupCommand(services, group.id, command)) });
  }

  function retry() {
    const playerIds = outcome.missed.map(({ playerId }) => playerId);
    setRetrying(true);
    sendGroupCommand(services, outcome.group.id, { ...outcome.command, playerIds })
      .then(({ missed }) => conclude({ ...outcome, missed }))
      .catch((error) => offerRetry(error, t))
      .finally(() => setRetrying(false));
  }

  return { send, outcome, retry, retrying };
}
