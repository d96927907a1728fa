import { SECOND } from "../../core/clock.js";
import { SILENCE_MS } from "../../core/protocol.js";

const LONGEST_WAIT_MS = 15 * SECOND;

const openWebSocket = (url) => new WebSocket(url);

/** Stays connected to `/events` until the returned function is called. */
export function listenToEvents({ apiUrl, clock, openSocket = openWebSocket }, token, onMessage) {
  const url = `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/events`;
  let socket = null;
  let cancelTimer = null;
  let failures = 0;

  function after(ms, action) {
    cancelTimer?.();
    cancelTimer = clock.after(ms, action);
  }

  function hangUp() {
    cancelTimer();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  }

  function tryAgain() {
    hangUp();
    const wait = Math.min(LONGEST_WAIT_MS, SECOND * 2 ** failures);
    failures += 1;
    after(wait * (0.5 + Math.random() / 2), connect);
  }

  function connect() {
    socket = openSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: "hello", token }));
    socket.onclose = tryAgain;
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_MS, tryAgain);
      onMessage(JSON.parse(data));
    };
    after(SILENCE_MS, tryAgain);
  }

  connect();
  return hangUp;
}
