import { useOnline } from "../hooks/useOnline";
import Notice from "./Notice";

/** Says, only while offline, why the controls near it are disabled. */
export default function OfflineReason(props) {
  return useOnline() ? null : (
    <Notice tone="secondary" icon="information-circle-outline" {...props} />
  );
}
