import { SECOND } from "../../core/clock.js";

const between = (least, most) => least + Math.random() * (most - least);

/**
 * Options for partysocket. The first tries come quickly, to catch a server that is only
 * restarting; then they thin out. Each screen draws its own pace, so a venue never knocks at once.
 */
export function reconnectOptions() {
  return {
    minReconnectionDelay: between(150, 400),
    reconnectionDelayGrowFactor: 1.25,
    // With the timeout, at most 25 s pass between the network's return and the next try.
    maxReconnectionDelay: between(8 * SECOND, 15 * SECOND),
    connectionTimeout: 10 * SECOND,
    // The server sends everything on connect, and an old ack or status would only mislead it.
    maxEnqueuedMessages: 0,
  };
}
