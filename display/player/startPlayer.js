import { SECOND } from "../../core/clock.js";
import { REPORT_EVERY_MS } from "../../core/plays.js";
import { BLANK_STATE } from "../../core/programme.js";
import { createApi } from "./api.js";
import { createDirector } from "./director.js";
import { openLibrary } from "./library.js";
import { openLink } from "./link.js";
import { openMemory } from "./memory.js";
import { createMonitor } from "./monitor.js";
import { normalizeState } from "./normalizeState.js";
import { createPlayTotals } from "./playTotals.js";
import { createServerTime } from "./serverTime.js";
import { createSources } from "./sources.js";
import { createStatusReporter } from "./statusReporter.js";
import { storingOrder } from "./storingOrder.js";
import { createWeather } from "./weather.js";

const TICK_MS = 250;
const SAVE_EVERY_MS = 5 * SECOND;
// How long a start waits for the server's word before it goes by what is stored.
const FIRST_CONTACT_MS = 2 * SECOND;

/**
 * All that a screen does, with no page: the parts that draw (`stage`) and keep things (`store`,
 * and `files` where works can be stored) are handed in. `host` is Oriel OS, if it runs there.
 */
export async function startPlayer(parts) {
  const { serverUrl, clock, store, files, stage, host, onView } = parts;
  const memory = await openMemory(store);
  if (!memory.get("identity") && host?.identity) await memory.set("identity", host.identity);

  const time = createServerTime(clock, memory.get("time"));
  const api = createApi({ serverUrl, clock, memory });
  const library = files ? await openLibrary({ files, api, clock }) : null;
  const weather = createWeather({ api, memory, time });
  const plays = createPlayTotals({ api, memory, time });
  const sources = createSources({ api, library, time });
  const direct = createDirector({ time, library, sources, weather });
  const check = createMonitor({ stage, clock, onPlayed: plays.add });
  const reporter = createStatusReporter({ send: (message) => link.send(message), clock, library });

  let state = normalizeState(memory.get("state"));
  let unreachableSince = 0;
  let health = { showing: false, stillMs: 0 };
  let cancelTick = clock.after(FIRST_CONTACT_MS, tick);

  function tick() {
    const connected = unreachableSince === null;
    const due = direct(state, { unreachableSince });
    cancelTick();
    cancelTick = clock.after(Math.min(TICK_MS, due.changesInMs), tick);
    stage.show(due);

    health = check(due.cue);
    const { showing } = health;
    onView({ state, connected, showing, hasWeather: weather.at(state.place) !== null });
    if (!connected) return;
    reporter.update(health);
    weather.refresh(state);
  }

  function adopt(next) {
    const isRetired = state.playerId && state.playerId !== next.playerId;
    if (isRetired || !next.playerId) {
      plays.reset();
      memory.set("weather", null);
      library?.clear();
    }
    state = normalizeState(next);
    library?.want(storingOrder(state, time.now()));
    tick();
    memory.set("state", state);
  }

  function receiveState(next) {
    const [isFirst, isBack] = [unreachableSince === 0, unreachableSince > 0];
    if (isBack) reporter.startOver();
    unreachableSince = null;
    adopt(next);
    save();
    if (isFirst) plays.report();
    if (isBack) library?.recheck();
  }

  async function obey({ id, kind, payload, state: next }) {
    const ack = (result) => link.send({ type: "ack", id, ...result });
    if (kind === "applyUpdate") {
      ack(host ? await host.applyUpdate(payload) : { ok: false, error: "capability_missing" });
    } else {
      adopt(next);
      ack({ ok: true });
    }
  }

  function save() {
    return Promise.all([memory.set("time", time.snapshot()), plays.save()]);
  }

  const link = openLink({
    ...parts,
    device: { ...parts.device, ...host?.device },
    time,
    memory,
    api,
    isHidden: () => stage.probe().hidden,
    on: {
      state: receiveState,
      command: obey,
      beat() {
        reporter.repeat();
        tick();
      },
      lost() {
        unreachableSince ??= time.now();
        tick();
      },
      forgotten() {
        memory.set("identity", null);
        adopt(BLANK_STATE);
      },
    },
  });

  const cancelSaving = clock.every(SAVE_EVERY_MS, save);
  const cancelReporting = clock.every(REPORT_EVERY_MS, () => {
    if (unreachableSince === null) plays.report();
  });
  host?.attach(() => ({
    identity: memory.get("identity"),
    connected: unreachableSince === null,
    showing: health.showing,
    stillMs: health.stillMs,
    admin: state.admin,
  }));

  return {
    save,
    async stop() {
      link.close();
      [cancelTick, cancelSaving, cancelReporting].forEach((cancel) => cancel());
      await Promise.all([save(), library?.stop()]);
    },
  };
}
