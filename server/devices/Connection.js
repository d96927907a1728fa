import { randomUUID } from "node:crypto";

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

let lastMoment = 0;

/** Orders reads and writes within this process, where a clock could give two the same time. */
export const nextMoment = () => (lastMoment += 1);

/** A display's socket and what it has reported. The screen's records stay in the database. */
export class Connection {
  id = randomUUID();
  deviceId = null;
  playerId = null;
  ownerId = null;
  /** Whether the database names this socket as its device's. */
  claimed = false;
  closed = false;
  cancelHelloTimeout = null;

  status = "online";
  nowPlaying = null;
  /** A report that is not stored yet. */
  storage = null;
  offlineUntil = null;
  countedSince = 0;
  messageCount = 0;

  /** When the state must go out again, with fresh access or a fresh pairing code. */
  renewAt = Infinity;
  /** A state that was read before this moment is older than what the wall has. */
  movedAt = 0;
  /** Whether a state is held back until the commands under way have ended. */
  owedState = false;

  commandCount = 0;
  lastCommand = null;
  /** The command that awaits its ack, as `{ id, answer }`. */
  awaited = null;
  unansweredId = null;

  constructor(socket, heardAt) {
    this.socket = socket;
    this.heardAt = heardAt;
  }

  send(json) {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(json);
  }
}
