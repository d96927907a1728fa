import { getMoonIllumination, getPosition } from "suncalc";
import { DAY, HOUR, MINUTE } from "../clock.js";
import { offsetAt } from "../scheduleZones.js";
import { TAU, radians, ramp } from "./kit/numbers.js";

/** The time of day from 0 to 24 at the place, or on this device where no zone is known. */
export function hourAt(at, place) {
  const offset = place?.tz ? offsetAt(place.tz, at) : -new Date(at).getTimezoneOffset() * MINUTE;
  return ((at + offset) % DAY) / HOUR;
}

// With no place, the sun rises at six and sets at six.
const sunByClock = (hour) => ({ altitude: -55 * Math.cos((hour / 24) * TAU), azimuth: hour * 15 });

/** The light at an instant, as seen by someone who faces the noon sun. */
export function lightAt(at, place) {
  const date = new Date(at);
  const hour = hourAt(at, place);
  const { altitude, azimuth } = place ? getPosition(date, place.lat, place.lon) : sunByClock(hour);
  const level = Math.cos(radians(altitude));
  const across = -Math.sin(radians(azimuth)) * level;
  const ahead = Math.cos(radians(azimuth)) * level * (place?.lat < 0 ? 1 : -1);
  return {
    hour,
    sun: { altitude, across, ahead },
    moonPhase: getMoonIllumination(date).phase,
    day: ramp(-10, 10, altitude),
    night: ramp(-3, -12, altitude),
    lowSun: ramp(-9, -1, altitude) * ramp(22, 6, altitude),
    evening: ramp(-0.25, 0.25, across),
  };
}
