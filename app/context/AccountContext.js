import { createContext, use } from "react";

export const AccountContext = createContext(null);

/** The signed-in User, or null on the sign-in screens. */
export function useAccount() {
  return use(AccountContext);
}
