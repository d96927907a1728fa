import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasDeviceAdmin } from "../../../core/deviceAdmin.js";
import { adminHeaders, adminQuery } from "../../api/deviceAdmin";
import Sheet from "../../components/Sheet";
import { useServices } from "../../context/ServicesContext";
import PinUnlock from "./PinUnlock";

/**
 * Asks for the PIN, if one is set, before an action outside Device Admin. Render `sheet`;
 * `ask()` resolves to the request's `{ headers }`, or to null if the person gives up.
 */
export function useAdminGate(player) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = adminQuery(useServices().api, player.id);
  const { data: admin } = useQuery({ ...query, enabled: false });
  const [asking, setAsking] = useState(null);

  async function ask() {
    const { pinSet } =
      hasDeviceAdmin(player) && (await client.fetchQuery({ ...query, networkMode: "always" }));
    return pinSet ? new Promise((resolve) => setAsking({ resolve })) : { headers: {} };
  }

  function answer(result) {
    asking?.resolve(result);
    setAsking(null);
  }

  const sheet = (
    <Sheet
      visible={asking !== null}
      title={t("deviceAdmin.pin.title")}
      onClose={() => answer(null)}
    >
      <PinUnlock
        admin={admin}
        name={player.name}
        onUnlocked={(token) => answer({ headers: adminHeaders(token) })}
        onReset={() => answer({ headers: {} })}
      />
    </Sheet>
  );
  return { ask, sheet };
}
