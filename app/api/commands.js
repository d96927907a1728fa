import { SECOND } from "../../core/clock.js";
import { COMMAND_TIMEOUT_MS, isPending } from "../../core/commands.js";
import { ApiError } from "./client";

const POLL_EVERY_MS = 2 * SECOND;
const DELIVERY_ERRORS = ["no_ack", "not_delivered", "disconnected"];

const lastPosts = new Map();

// Requests can overtake each other, and the last tap must be the one that stays.
function postInOrder(api, path, command, options) {
  const post = () => api.post(path, command, options);
  const posting = lastPosts.get(path)?.then(post, post) ?? post();
  lastPosts.set(path, posting);
  return posting.finally(() => lastPosts.get(path) === posting && lastPosts.delete(path));
}

async function pollUntilSettled({ api, clock }, posting, pathOf) {
  const deadline = clock.elapsed() + COMMAND_TIMEOUT_MS;
  let answer = await posting;
  while ((answer.items ?? [answer]).some(isPending) && clock.elapsed() < deadline) {
    const wait = Math.min(POLL_EVERY_MS, deadline - clock.elapsed());
    await new Promise((resolve) => clock.after(wait, resolve));
    // A poll that is lost says nothing about the command.
    answer = await api.get(pathOf(answer), { timeout: POLL_EVERY_MS }).catch(() => answer);
  }
  return answer;
}

/** Resolves once the screen acks. Rejects if it refuses, or stays silent for 15 seconds. */
export async function sendCommand(services, playerId, command, options) {
  const posting = postInOrder(services.api, `/players/${playerId}/commands`, command, options);
  const settled = await pollUntilSettled(services, posting, ({ id }) => `/commands/${id}`);
  if (settled.state === "acked") return settled;
  const wasRefused = Boolean(settled.error) && !DELIVERY_ERRORS.includes(settled.error);
  throw new ApiError({ code: wasRefused ? "command_refused" : "not_acked" });
}

/** Resolves with how many members it was meant for, and the commands of those that `missed` it. */
export async function sendGroupCommand(services, groupId, command) {
  const path = `/groups/${groupId}/commands`;
  const posting = postInOrder(services.api, path, command);
  const { items } = await pollUntilSettled(services, posting, ({ id }) => `${path}/${id}`);
  return { total: items.length, missed: items.filter(({ state }) => state !== "acked") };
}
