import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

/** The wanted port, or the next one that nothing listens on. */
export async function freePort(wanted, host = "127.0.0.1") {
  const probe = createServer();
  try {
    await once(probe.listen(wanted, host), "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort(wanted + 1, host);
    throw error;
  }
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** This computer's address on the local network, preferring a home router's to a container's. */
export function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) throw new Error("--lan needs a network, and none is connected.");
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}
