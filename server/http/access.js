import { keepsPlaylists } from "../../core/access.js";
import { findSessionAccount } from "../accounts/sessions.js";
import { findScreenByToken } from "../devices/access.js";
import { ApiError } from "../errors/index.js";

/** Who may call a route, by the name that the route gives as its `access`. */
export const ACCESS_RULES = {
  public: { describe: "Anyone" },
  account: { describe: "Any account", admits: () => true },
  screens: { describe: "An account with `screens`", admits: ({ access }) => access.screens },
  artist: { describe: "An account with `artist`", admits: ({ access }) => access.artist },
  playlists: { describe: "An account with `view` or `screens`", admits: keepsPlaylists },
  device: { describe: "A paired device", admitsDevices: true },
  accountOrDevice: {
    describe: "Any account or a paired device",
    admits: () => true,
    admitsDevices: true,
  },
};

/** The caller as `{ account, token }`, `{ device, token }` or, on a public route, `{}`. */
export async function identifyCaller({ db, clock }, { admits, admitsDevices }, request) {
  if (!admits && !admitsDevices) return {};
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ApiError("unauthorized");

  const account = admits && (await findSessionAccount(db, token, clock.now()));
  if (account) {
    if (!admits(account)) throw new ApiError("missing_access");
    return { account, token };
  }

  const device = admitsDevices && (await findScreenByToken(db, token));
  if (!device) throw new ApiError("unauthorized");
  return { device, token };
}
