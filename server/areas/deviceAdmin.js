import { DAY } from "../../core/clock.js";
import { PIN_LOCK_MS, PIN_TRIES } from "../../core/pin.js";
import { addPinRoutes } from "../deviceAdmin/pinRoutes.js";
import { addAdminRoutes } from "../deviceAdmin/routes.js";
import { createLockout } from "../limits/lockout.js";
import { addReleaseRoutes } from "../releases/routes.js";

export function addDeviceAdmin(server) {
  const pinLock = createLockout(server, {
    name: "admin PIN",
    tries: PIN_TRIES,
    windowMs: DAY,
    lockMs: PIN_LOCK_MS,
    code: "pin_locked",
    resetOnSuccess: true,
  });
  addAdminRoutes(server, pinLock);
  addPinRoutes(server, pinLock);
  addReleaseRoutes(server);
}
