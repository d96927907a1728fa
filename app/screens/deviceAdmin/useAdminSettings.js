import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { changeAdmin } from "../../api/deviceAdmin";
import { useServices } from "../../context/ServicesContext";
import { offerRetry } from "../../utils/offerRetry";
import { useAdminRecord } from "./useAdminRecord";

/** `[settings, change]`. A change shows at once, and goes back with Retry if it is refused. */
export function useAdminSettings(admin, pass) {
  const { t } = useTranslation();
  const { api } = useServices();
  const record = useAdminRecord(admin.playerId);

  const saving = useMutation({
    scope: { id: `deviceAdmin ${admin.playerId}` },
    mutationFn: (changes) =>
      pass.present((headers) => changeAdmin(api, admin.playerId, changes, headers)),
    onSuccess: (saved) => record.amend(saved),
  });

  function change(changes) {
    saving.mutateAsync(changes).catch((error) => offerRetry(error, t, () => change(changes)));
  }

  return [saving.isPending ? { ...admin, ...saving.variables } : admin, change];
}
