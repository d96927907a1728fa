import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** The parts that the entry point handed in, and the services built on them. */
export function useServices() {
  return use(ServicesContext);
}
