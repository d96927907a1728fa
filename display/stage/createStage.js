import { SECOND } from "../../core/clock.js";
import { openSlot } from "./slot.js";

const RETRY_MS = 3 * SECOND;

/**
 * Shows cues in `element`. A new work fades in over the old one only once it has a frame, and the
 * old one stays whole beneath it, so the wall never goes dark. `show` is called again and again
 * with what is due, and each call moves the stage a step closer to it.
 */
export function createStage({ element, clock, onChange }) {
  let due = { cue: null, upcoming: null, mayStay: () => false };
  let front = null;
  let leaving = null;
  let waiting = null;
  let failure = null;

  const announce = () =>
    onChange({ artwork: front?.artwork ?? null, covered: Boolean(front && isCovering()) });
  const isCovering = () => !front.isFading() || leaving !== null;
  const isUp = (cue) => front?.key === cue.key && !front.picture.progress().broken;

  function discardWaiting() {
    waiting?.close();
    waiting = null;
  }

  function prepare(cue) {
    if (waiting?.failed) failure = { key: waiting.key, at: clock.elapsed() };
    if (waiting?.failed || waiting?.key !== cue?.key) discardWaiting();
    if (!cue || waiting) return;
    const resting = failure?.key === cue.key && clock.elapsed() - failure.at < RETRY_MS;
    if (!resting) waiting = openSlot(element, cue, step);
  }

  function replaceFront(next) {
    front?.finishFade();
    leaving?.finishFade();
    [leaving, front] = [front, next];
    leaving?.picture.leave();
    (front ?? leaving).fadeTo(front ? 1 : 0, () => {
      leaving?.close();
      leaving = null;
      announce();
    });
    announce();
  }

  function step() {
    const { cue, upcoming, mayStay } = due;
    if (cue && isUp(cue)) {
      front.picture.follow(cue);
      if (!front.isFading()) prepare(upcoming);
      return;
    }
    prepare(cue);
    if (waiting?.picture) {
      waiting.picture.follow(cue);
      replaceFront(waiting);
      waiting = failure = null;
    } else if (front && (!cue || failure?.key === cue.key)) {
      // While the work that is due cannot be had, the last one beats an empty wall.
      if (!cue || !mayStay(front.artwork)) replaceFront(null);
      else if (!cue.paused) front.picture.linger();
    }
  }

  return {
    show(latest) {
      due = latest;
      step();
    },
    /** Loads what is due afresh, behind whatever picture is up. */
    reload() {
      if (front) front.key = null;
      if (waiting) waiting.failed = true;
      step();
    },
    probe: () => ({
      artwork: front?.artwork ?? null,
      failed: failure !== null && failure.key === due.cue?.key,
      hidden: document.hidden,
      ...front?.picture.progress(),
    }),
  };
}
