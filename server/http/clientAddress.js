import { isIPv6 } from "node:net";

/** The key under which a caller's tries are counted. One IPv6 subscriber holds a whole /64. */
export function clientAddress({ ip = "" }) {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, "").split("%", 1)[0];
  if (!isIPv6(address)) return address.slice(0, 64);

  const canonical = new URL(`http://[${address}]`).hostname.slice(1, -1);
  const [head, tail = []] = canonical.split("::").map((part) => part.split(":").filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail];
  return `${groups.slice(0, 4).join(":")}::/64`;
}
