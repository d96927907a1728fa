import { useTranslation } from "react-i18next";
import { sendCommand } from "../../api/commands";
import { useServices } from "../../context/ServicesContext";
import { useOnline } from "../../hooks/useOnline";
import { offerRetry } from "../../utils/offerRetry";
import { isOnline } from "./playerStatus";
import { useExpectedState } from "./useExpectedState";

/** A screen's remote control: its `state`, whether it is `ready` for orders, and `send(order)`. */
export function useScreenRemote(player) {
  const { t } = useTranslation();
  const services = useServices();
  const online = useOnline();
  const { expect, ...shown } = useExpectedState(player);

  function send(order) {
    expect(order, sendCommand(services, player.id, order.command)).catch((error) =>
      offerRetry(error, t, () => send(order)),
    );
  }

  return { ...shown, ready: online && isOnline(player), send };
}
