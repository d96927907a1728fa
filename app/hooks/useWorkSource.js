import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { mediaLinkQuery } from "../api/artworks";
import { useServices } from "../context/ServicesContext";
import { useViewings } from "./useViewings";

const FREE_RETRIES = 2;
const FROM_THE_SERVER = ["stream", "preview"];
const REFUSALS = ["locked", "lapsed", "notDownloaded"];

/**
 * What to play for a work. Call `onFail` when it stops playing, as when its link has expired: a
 * new `key` follows with a fresh `uri`, or an `error` if failures come with no `onPlaying` between.
 */
export function useWorkSource(artwork) {
  const { api, downloads } = useServices();
  const { viewing, stored } = useViewings([artwork])?.[0] ?? {};
  const remote = FROM_THE_SERVER.includes(viewing);
  const link = useQuery({ ...mediaLinkQuery(api, artwork.id, viewing), enabled: remote });
  const [attempt, setAttempt] = useState(0);
  const [gaveUp, setGaveUp] = useState(false);
  const failures = useRef(0);

  async function startOver() {
    await (remote ? link.refetch() : downloads.recheck(artwork.id));
    setGaveUp(false);
    setAttempt((count) => count + 1);
  }

  const uri = remote ? link.data?.url : stored?.uri;
  const linkError = remote && !link.isFetching ? link.error : null;
  return {
    uri,
    key: `${attempt} ${uri}`,
    known: viewing !== undefined,
    // The server's answer is newer than anything that the app remembers.
    preview: remote && (link.data ? link.data.kind === "preview" : viewing === "preview"),
    refusal: REFUSALS.includes(viewing) ? viewing : null,
    error: gaveUp ? { code: "unplayable" } : linkError,
    retry: startOver,
    onPlaying() {
      failures.current = 0;
    },
    onFail() {
      failures.current += 1;
      if (failures.current > FREE_RETRIES) setGaveUp(true);
      else startOver();
    },
  };
}
