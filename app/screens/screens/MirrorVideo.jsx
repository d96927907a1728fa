import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { mediaLinkQuery } from "../../api/artworks";
import VideoSurface from "../../components/VideoSurface";
import { useServices } from "../../context/ServicesContext";

const ALLOWED_DRIFT_MS = 2000;

/** The wall's video, silent and kept in step with it. */
export default function MirrorVideo({ programme, fit }) {
  const { artwork, mediaMs, paused } = programme;
  const { api, time } = useServices();
  const { data: link, refetch } = useQuery(mediaLinkQuery(api, artwork.id));
  const video = useRef(null);
  const catchUp = () => video.current.seek(mediaMs);

  useEffect(() => {
    if (paused) video.current?.seek(mediaMs);
  }, [paused, mediaMs]);

  function keepInStep(positionMs) {
    const apart = Math.abs(mediaMs - positionMs);
    if (Math.min(apart, artwork.durationMs - apart) > ALLOWED_DRIFT_MS) catchUp();
  }

  if (link?.kind !== "full") return null;
  return (
    <VideoSurface
      muted
      loop
      key={link.url}
      ref={video}
      uri={link.url}
      fit={fit}
      paused={paused}
      onReady={catchUp}
      onPosition={keepInStep}
      onFail={() => Date.parse(link.expiresAt) <= time.now() && refetch()}
    />
  );
}
