import { errorMessage } from "./errorMessage";
import { showToast } from "./showToast";

/** Says what failed, with Retry if there is a `retry`. */
export function offerRetry(error, t, retry) {
  const action = retry ? { label: t("common.retry"), onPress: retry } : undefined;
  showToast(errorMessage(error, t), { failed: true, action });
}
