import { useTranslation } from "react-i18next";
import { useChangePlayer } from "../../hooks/usePlayers";
import { offerRetry } from "../../utils/offerRetry";

/** One of a screen's settings as `[value, set]`. It changes at once, and goes back on failure. */
export function usePlayerSetting(player, name) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useChangePlayer(player.id);

  function set(value) {
    mutateAsync({ [name]: value }).catch((error) => offerRetry(error, t, () => set(value)));
  }

  return [(isPending ? variables : player)[name], set];
}
