import { COMMAND_TIMEOUT_MS } from "../../core/commands.js";
import { batched } from "../devices/batched.js";
import { nextMoment } from "../devices/Connection.js";
import { planOrder } from "./plan.js";
import { claimQueued, storeOutcomes } from "./queries.js";

export const MAX_WAITING_COMMANDS = 100;

const ACKED = { state: "acked", error: null };
const NOT_DELIVERED = { state: "expired", error: "not_delivered" };
const failed = (error) => ({ state: "failed", error });

/**
 * Carries commands to the sockets of this process. A screen has one under way at a time, so each
 * is planned from what the one before it stored.
 */
export function createDelivery(server, { presence, states, changes, tellApps }) {
  const { db, clock, log } = server;
  const claim = batched(server, (ids) => claimQueued(db, ids));
  const store = batched(server, (outcomes) => storeOutcomes(db, outcomes));
  const busy = new Set();

  async function finish(command, outcome, alsoStored) {
    const { id, playerId } = command;
    if (await store({ id, playerId, ...outcome, ...alsoStored })) Object.assign(command, outcome);
  }

  function exchange(connection, id, message, patienceMs) {
    return new Promise((resolve) => {
      connection.send(message);
      const cancelTimeout = clock.after(patienceMs, () => {
        connection.unansweredId = id;
        answer({ ok: false, error: "no_ack" });
      });
      function answer({ ok, error }) {
        cancelTimeout();
        connection.awaited = null;
        resolve(ok ? ACKED : failed(error || "refused"));
      }
      connection.awaited = { id, answer };
    });
  }

  /** Resolves to whether the wall is known to show the stored state. */
  async function carry(connection, command, { deadline, firstPlan, planAgain }) {
    if (command.state === "queued") {
      if (!(await claim(command.id))) return true;
      command.state = "sent";
    }
    const plan = firstPlan?.readAt > connection.movedAt ? firstPlan : await planAgain();
    const step = plan.stepFor(command);
    if (!step || connection.closed || clock.now() >= deadline) {
      await finish(command, NOT_DELIVERED);
      return true;
    }

    const outcome = await exchange(connection, command.id, step.message, deadline - clock.now());
    await finish(command, outcome, { connectionId: connection.id, ...step.changes });
    return command.state === "acked" && plan.readAt > changes.contentChangedAt();
  }

  async function takeTurn(connection, command, job, earlier) {
    if (earlier) await earlier;
    try {
      if (!(await carry(connection, command, job))) connection.owedState = true;
    } catch (error) {
      // The command stays pending until it is overdue, and is then ended as failed.
      log.warn(`A command was cut short: ${error.message}`);
      connection.owedState = true;
    }
    connection.movedAt = nextMoment();
    connection.commandCount -= 1;
    tellApps(connection);
    if (connection.commandCount > 0) return;

    busy.delete(connection);
    connection.lastCommand = null;
    if (connection.closed && command.state === "acked") await states.resendElsewhere(connection);
    else if (connection.owedState) states.resend(connection);
    connection.owedState = false;
  }

  function enqueue(command, job) {
    const connection = presence.connections.get(command.deviceId);
    if (!connection) return finish(command, NOT_DELIVERED);
    if (connection.commandCount >= MAX_WAITING_COMMANDS) {
      return finish(command, failed("rate_limited"));
    }
    busy.add(connection);
    connection.commandCount += 1;
    connection.lastCommand = takeTurn(connection, command, job, connection.lastCommand);
    return connection.lastCommand;
  }

  return {
    busyDeviceIds: ({ ownerId, playerId }) =>
      [...busy]
        .filter((other) => (playerId ? other.playerId === playerId : other.ownerId === ownerId))
        .map((connection) => connection.deviceId),

    /** Resolves once all have ended, having kept each command's `state` and `error` up to date. */
    deliver(order, commands, firstPlan) {
      const planAgain = batched(
        server,
        async (callers) => callers.fill(await planOrder(server, order)),
        {
          size: Infinity,
        },
      );
      const job = {
        deadline: order.createdAt.getTime() + COMMAND_TIMEOUT_MS,
        firstPlan,
        planAgain,
      };
      return Promise.allSettled(commands.map((command) => enqueue(command, job)));
    },
  };
}
