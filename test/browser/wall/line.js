import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A wall's line to the test server, which can lose all traffic without closing anything. */
export async function openLine(serverPort) {
  const sockets = new Set();
  const lost = new WeakSet();
  let dropping = false;

  function forward(from, to) {
    sockets.add(from);
    from.on("data", (data) => lost.has(from) || to.write(data));
    from.on("close", () => lost.has(from) || to.end());
    from.on("error", () => {});
  }

  const relay = createServer((near) => {
    const far = connect(serverPort, "127.0.0.1");
    if (dropping) lost.add(near).add(far);
    forward(near, far);
    forward(far, near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    drop() {
      dropping = true;
      sockets.forEach((socket) => lost.add(socket));
    },
    /** Lets new connections through. Those that lost traffic stay dead, as behind a router. */
    mend() {
      dropping = false;
    },
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
