import { SECOND } from "../../core/clock.js";

const between = (least, most) => least + Math.random() * (most - least);

/**
 * Options for partysocket. The first tries come quickly, to catch a server that is only
 * restarting; then they thin out. Each screen draws its own pace, so a venue never knocks at once.
 */
export function reconnectOptions() {
  return {
    minReconnectionDelay: between(150, 400),
    reconnectionDelayGrowFactor: 1.15,
    // With the timeout and a browser's own delay, a screen is back within 30 s of its network.
    maxReconnectionDelay: between(7 * SECOND, 13 * SECOND),
    connectionTimeout: 10 * SECOND,
    // The server sends everything on connect, and an old ack or status would only mislead it.
    maxEnqueuedMessages: 0,
  };
}
