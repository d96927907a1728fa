import { useEffect, useState } from "react";
import { adminHeaders } from "../../api/deviceAdmin";
import { useServices } from "../../context/ServicesContext";
import { useAdminRecord } from "./useAdminRecord";

/** The proof that the PIN was entered. It is never stored, and ends when the server's token does. */
export function useAdminPass(playerId) {
  const { clock, time } = useServices();
  const record = useAdminRecord(playerId);
  const [token, setToken] = useState(null);

  useEffect(() => {
    if (token) return clock.after(Date.parse(token.expiresAt) - time.now(), () => setToken(null));
  }, [token, clock, time]);

  return {
    isHeld: token !== null,
    grant: setToken,
    /** Runs `request(headers)`. If the PIN was changed on another phone, it is asked for again. */
    present: (request) =>
      request(adminHeaders(token)).catch((error) => {
        if (error.code === "pin_required") {
          setToken(null);
          record.amend({ pinSet: true });
        }
        throw error;
      }),
  };
}
