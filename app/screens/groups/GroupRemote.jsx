import { useTranslation } from "react-i18next";
import { useOnline } from "../../hooks/useOnline";
import { offerRetry } from "../../utils/offerRetry";
import RemotePanel from "../screens/RemotePanel";
import { useExpectedState } from "../screens/useExpectedState";
import GroupOutcome from "./GroupOutcome";

/** The controls for all of a group's screens, around the mirror of one of them. */
export default function GroupRemote({ group, member, commands }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { expect, ...shown } = useExpectedState(member);

  function send(order) {
    expect(order, commands.send(group, order.command)).catch((error) =>
      offerRetry(error, t, () => send(order)),
    );
  }

  const remote = { ...shown, ready: online && group.onlineCount > 0, send };
  return (
    <RemotePanel player={member} remote={remote} forGroup>
      <GroupOutcome {...commands} />
    </RemotePanel>
  );
}
