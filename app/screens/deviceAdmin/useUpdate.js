import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { isUpdating } from "../../../core/boxReport.js";
import { COMMAND_TIMEOUT_MS } from "../../../core/commands.js";
import { sendCommand } from "../../api/commands";
import { useServices } from "../../context/ServicesContext";
import { offerRetry } from "../../utils/offerRetry";
import { useAdminRecord } from "./useAdminRecord";

const JUST_ASKED = { phase: "downloading", progress: 0 };

/** Check and Apply. `underWay` is the update's progress, from the tap until it has ended. */
export function useUpdate(admin, pass) {
  const { t } = useTranslation();
  const services = useServices();
  const record = useAdminRecord(admin.playerId);
  // Covers the moment between the screen's ack and its first report.
  const [accepted, setAccepted] = useState(null);

  useEffect(() => {
    if (accepted) return services.clock.after(COMMAND_TIMEOUT_MS, () => setAccepted(null));
  }, [accepted, services]);

  const checking = useMutation({ mutationFn: () => record.refresh().then(services.time.now) });
  const applying = useMutation({
    mutationFn: ({ version }) =>
      pass.present((headers) => {
        const command = { kind: "applyUpdate", payload: { version } };
        return sendCommand(services, admin.playerId, command, { headers });
      }),
    onSuccess: (_command, asked) => setAccepted(asked),
    // The release may have been withdrawn or installed since the record was read.
    onError: () => record.refresh().catch(() => {}),
  });

  function check() {
    checking.mutateAsync().catch((error) => offerRetry(error, t, check));
  }

  function apply() {
    const asked = { version: admin.available.version, lastReportAt: admin.update?.at };
    applying.mutateAsync(asked).catch((error) => offerRetry(error, t, apply));
  }

  const awaitingReport =
    applying.isPending || (accepted && accepted.lastReportAt === admin.update?.at);
  return {
    check,
    apply,
    isChecking: checking.isPending,
    checkedAt: checking.data,
    underWay: isUpdating(admin.update) ? admin.update : awaitingReport && JUST_ASKED,
  };
}
