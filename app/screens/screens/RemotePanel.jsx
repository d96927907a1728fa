import { useTranslation } from "react-i18next";
import { hasViewingAccess } from "../../../core/access.js";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import { useAccount } from "../../context/AccountContext";
import { useOnline } from "../../hooks/useOnline";
import ContentChoice from "./ContentChoice";
import NeedsInternet from "./NeedsInternet";
import NowShowing from "./NowShowing";
import { useMinute } from "./useMinute";
import WhyThisPlays from "./WhyThisPlays";

/** What a screen and a group share: the mirror, the transport, the reason and the content. */
export default function RemotePanel({ player, remote, forGroup, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  const hasAccess = hasViewingAccess(useAccount(), useMinute());

  return (
    <>
      <NowShowing player={player} remote={remote} named={forGroup} />
      <Section>
        {children}
        <NeedsInternet />
        {online && !remote.ready && (
          <Notice
            tone="secondary"
            icon="power-outline"
            message={forGroup ? t("groups.allOffline") : t("screens.isOffline")}
          />
        )}
        {hasAccess ? (
          <>
            <WhyThisPlays player={player} remote={remote} />
            <ContentChoice remote={remote} />
          </>
        ) : (
          <Notice icon="lock-closed-outline" message={t("screens.noAccess")} />
        )}
      </Section>
    </>
  );
}
