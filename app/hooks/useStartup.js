import { CormorantGaramond_600SemiBold } from "@expo-google-fonts/cormorant-garamond/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  CormorantGaramond_600SemiBold,
  ...Ionicons.font,
};

/** True once the fonts and what the phone has stored are read. Never waits for the network. */
export function useStartup(services) {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    services.restore().then(() => setRestored(true));
  }, [services]);
  useEffect(() => (restored ? services.start() : undefined), [services, restored]);

  return restored && (fontsLoaded || Boolean(fontsFailed));
}
