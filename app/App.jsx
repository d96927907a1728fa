import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import styles from "./App.styles";
import Icon from "./components/Icon";
import { ServicesContext } from "./context/ServicesContext";
import { useStartup } from "./hooks/useStartup";
import Navigation from "./navigation/Navigation";
import { paperTheme } from "./theme";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function App({ services }) {
  const ready = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.room}>
      <StatusBar style="light" />
      {ready && (
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.language.i18n}>
            <QueryClientProvider client={services.serverData.client}>
              <SafeAreaProvider>
                <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                  <Navigation onReady={hideSplash} />
                </PaperProvider>
              </SafeAreaProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}
