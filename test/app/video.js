import { createElement, useMemo } from "react";
import { View } from "react-native";

/** expo-video publishes no mock. This one records what it is told; Chromium tests play for real. */
export function useVideoPlayer(source) {
  const key = JSON.stringify(source);
  return useMemo(
    () => ({
      source: JSON.parse(key),
      status: "readyToPlay",
      playing: false,
      currentTime: 0,
      play() {
        this.playing = true;
      },
      pause() {
        this.playing = false;
      },
      async replaceAsync(next) {
        this.source = next;
      },
      addListener: () => ({ remove() {} }),
    }),
    [key],
  );
}

export const VideoView = (props) => createElement(View, { testID: "video", ...props });
