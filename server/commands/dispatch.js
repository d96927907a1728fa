// An order is what one request asks of a screen or a group. It becomes one command per screen.
import { randomUUID } from "node:crypto";
import { on } from "node:events";
import { SECOND } from "../../core/clock.js";
import { isPending } from "../../core/commands.js";
import { publish } from "../events/bus.js";
import { planOrder } from "./plan.js";
import { insertCommands, listBatch, listQueued } from "./queries.js";

const ACK_WAIT_MS = SECOND;

/** Returns `dispatch(order)`, which reaches each screen through whichever process holds it. */
export function createDispatch(server, { bus, delivery }) {
  const { db, clock, nodeId, inBackground } = server;
  const lastStartByTarget = new Map();

  async function pickUp(onlyBatchId) {
    const batches = new Map();
    for (const command of await listQueued(db, nodeId, onlyBatchId)) {
      if (!batches.has(command.batchId)) batches.set(command.batchId, []);
      batches.get(command.batchId).push(command);
    }
    for (const [batchId, commands] of batches) {
      delivery
        .deliver(commands[0], commands)
        .then(() => inBackground(() => publish(db, [{ type: `ended ${batchId}` }])));
    }
  }

  // Work with the same key starts in the order asked for, however the pool's connections race.
  function inOrder(key, work) {
    const started = lastStartByTarget.get(key)?.then(work, work) ?? work();
    const forget = () => lastStartByTarget.get(key) === started && lastStartByTarget.delete(key);
    lastStartByTarget.set(key, started);
    started.then(forget, forget);
    return started;
  }

  bus.on("queued", ({ from, batchId }) => {
    if (from !== nodeId) inBackground(() => inOrder(nodeId, () => pickUp(batchId)));
  });
  bus.on("resumed", () => inBackground(() => inOrder(nodeId, () => pickUp())));

  /** Hands commands to other processes, and follows them until they end or `signal` aborts. */
  async function relay(batchId, commands, signal) {
    const ends = on(bus, `ended ${batchId}`, { signal });
    await publish(db, [{ type: "queued", from: nodeId, batchId }]);
    while (commands.some(isPending)) {
      await ends.next();
      const stored = new Map((await listBatch(db, batchId)).map((row) => [row.id, row]));
      for (const command of commands) Object.assign(command, stored.get(command.id));
    }
  }

  async function start(order) {
    const [commands, plan] = await Promise.all([
      insertCommands(db, order, { nodeId, busyDeviceIds: delivery.busyDeviceIds(order) }),
      planOrder(server, order),
    ]);
    const pending = commands.filter(isPending);
    const here = pending.filter((command) => command.here);
    const elsewhere = pending.filter((command) => !command.here);
    return { commands, elsewhere, delivered: delivery.deliver(order, here, plan) };
  }

  /** Resolves to the commands once all have ended, or as they stand after a second. */
  return async function dispatch(request) {
    const order = { ...request, batchId: randomUUID(), createdAt: new Date(clock.now()) };
    const target = order.playerId ?? order.groupId;
    const { commands, elsewhere, delivered } = await inOrder(target, () => start(order));
    const following = elsewhere.length > 0 ? new AbortController() : null;
    const relayed = following && relay(order.batchId, elsewhere, following.signal);

    await new Promise((resolve) => {
      const cancelWait = clock.after(ACK_WAIT_MS, resolve);
      Promise.allSettled([delivered, relayed]).then(cancelWait).then(resolve);
    });
    following?.abort();
    return { order, commands };
  };
}
