import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { inviteQuery } from "../../api/accounts";
import EmptyState from "../../components/EmptyState";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useAccount } from "../../context/AccountContext";
import { useServices } from "../../context/ServicesContext";
import ChoosePassword from "./ChoosePassword";

const DEAD_LINK = ["invite_expired", "invalid_input"];

/** Where an invitation or a password link opens. */
export default function Invite({ navigation, route }) {
  const { t } = useTranslation();
  const account = useAccount();
  const token = route.params?.token ?? "";
  const invite = useQuery(inviteQuery(useServices().api, token));

  if (invite.data) return <ChoosePassword key={token} token={token} invite={invite.data} />;
  return (
    <Screen>
      {DEAD_LINK.includes(invite.error?.code) ? (
        <EmptyState
          icon="time-outline"
          title={t("errors.invite_expired")}
          message={t("auth.linksWorkOnce")}
          action={
            !account && {
              label: t("auth.newLink"),
              onPress: () => navigation.replace("ForgotPassword"),
            }
          }
        />
      ) : (
        <QueryView query={invite} skeleton={<Skeleton picture rows={2} />} />
      )}
    </Screen>
  );
}
