import { SECOND } from "../../core/clock.js";
import { programmeAt } from "../../core/programme.js";

const PRELOAD_MS = 8 * SECOND;
// A server that is only restarting is back before this, and the wall keeps its place.
const BRIEF_OUTAGE_MS = 10 * SECOND;

function narrowedTo(state, isAtHand) {
  const keep = (id) => isAtHand(state.artworks[id]);
  const artworks = Object.entries(state.artworks).filter(([id]) => keep(id));
  const playlists = Object.values(state.playlists).map((playlist) => [
    playlist.id,
    { ...playlist, artworkIds: playlist.artworkIds.filter(keep) },
  ]);
  return {
    ...state,
    artworks: Object.fromEntries(artworks),
    playlists: Object.fromEntries(playlists),
  };
}

/** Turns a screen's state into what the stage needs: the cue that is due, and the one after it. */
export function createDirector({ time, library, sources, weather }) {
  /** Without the server, a wall skips the works that it does not hold, if that leaves any. */
  function playableState(state, now, contact) {
    const { unreachableSince } = contact;
    if (!library || unreachableSince === null) return state;
    if (now - unreachableSince < BRIEF_OUTAGE_MS) return state;
    if (Object.values(state.artworks).every(library.holds)) return state;
    const stored = narrowedTo(state, library.holds);
    return programmeAt(stored, now, contact).artwork ? stored : state;
  }

  function cueFor(state, { artwork, paused, startedAt, positionMs, mediaMs }, endsAt = Infinity) {
    if (!artwork) return null;
    const { fit, sound, place } = state;
    const at = () => (paused ? startedAt + positionMs : time.now());
    return {
      // A video that began as a stream is exchanged for its stored copy as soon as there is one.
      key: `${artwork.id} ${artwork.mediaKey} ${library?.holds(artwork)}`,
      artwork,
      paused,
      fit,
      sound,
      positionMs: () => (mediaMs + Math.max(0, at() - startedAt - positionMs)) % artwork.durationMs,
      remainingMs: () => endsAt - time.now(),
      inputs: () => ({ at: at(), place, weather: weather.at(place) }),
      source: () => sources.open(artwork),
      onBroken: () => sources.distrust(artwork),
    };
  }

  return function direct(wholeState, contact) {
    const now = time.now();
    const state = playableState(wholeState, now, contact);
    const programme = programmeAt(state, now, contact);
    const changesAt = programme.changesAt ?? Infinity;
    const next = changesAt - now < PRELOAD_MS ? programmeAt(state, changesAt, contact) : programme;
    const continues = next.artwork?.id === programme.artwork?.id;
    return {
      cue: cueFor(state, programme, continues ? Infinity : changesAt),
      upcoming: continues ? null : cueFor(state, next),
      mayStay: (artwork) => artwork.id in wholeState.artworks,
      changesInMs: changesAt - now,
    };
  };
}
