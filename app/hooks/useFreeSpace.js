import { useEffect, useState } from "react";
import { SECOND } from "../../core/clock.js";
import { useServices } from "../context/ServicesContext";

/** The phone's free bytes, kept current while shown. Null until first read. */
export function useFreeSpace() {
  const { clock, files } = useServices();
  const [freeBytes, setFreeBytes] = useState(null);
  useEffect(() => {
    const read = () => files.freeBytes().then(setFreeBytes);
    read();
    return clock.every(2 * SECOND, read);
  }, [clock, files]);
  return freeBytes;
}
