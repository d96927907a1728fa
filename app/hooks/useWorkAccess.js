import { isOwnWork, playsOnPhone, playsOnScreens } from "../../core/access.js";
import { useAccount } from "../context/AccountContext";
import { useNow } from "./useNow";

/** Where the account may play a work in full, as of now. */
export function useWorkAccess() {
  const account = useAccount();
  const now = useNow();
  const onPhone = (artwork) => playsOnPhone(account, artwork, now) || isOwnWork(account, artwork);
  const onScreens = (artwork) => playsOnScreens(account, artwork, now);
  return { onPhone, onScreens, isOutside: (artwork) => !onPhone(artwork) && !onScreens(artwork) };
}
