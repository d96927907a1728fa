import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { useStore } from "zustand";
import Toasts from "../components/Toasts";
import { AccountContext } from "../context/AccountContext";
import { useServices } from "../context/ServicesContext";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useOnline } from "../hooks/useOnline";
import ForgotPassword from "../screens/auth/ForgotPassword";
import Invite from "../screens/auth/Invite";
import SignIn from "../screens/auth/SignIn";
import { navigationTheme } from "../theme";
import BehindSheets from "./BehindSheets";
import { guardScreen } from "./CrashGuard";
import { createLinking } from "./linking";
import { routesFor } from "./routes";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

export default function Navigation({ onReady }) {
  const { t } = useTranslation();
  const account = useStore(useServices().session.store, ({ user }) => user);
  useAnnouncement(useOnline() ? null : t("common.offlineBanner"));
  const accountKey = account?.id ?? "nobody";
  // The link that launched the app is followed once, not again for each account.
  const [launchedAs, setLaunchedAs] = useState(accountKey);
  if (launchedAs && launchedAs !== accountKey) setLaunchedAs(null);
  const home = { routes: [{ name: account ? "Tabs" : "SignIn" }] };

  return (
    <AccountContext value={account}>
      {/* Keyed, so that no screen or sheet of one account is ever drawn for the next. */}
      <NavigationContainer
        key={accountKey}
        initialState={launchedAs ? undefined : home}
        theme={navigationTheme}
        linking={createLinking(Boolean(account))}
        documentTitle={{ formatter: () => t("common.appName") }}
        onReady={onReady}
      >
        <Portal.Host>
          <BehindSheets>
            <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
              {account ? (
                <>
                  <Stack.Screen name="Tabs" component={Tabs} />
                  {routesFor(account).map(({ name, component, options }) => (
                    <Stack.Screen key={name} name={name} component={component} options={options} />
                  ))}
                </>
              ) : (
                <>
                  <Stack.Screen name="SignIn" component={SignIn} />
                  <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
                </>
              )}
              <Stack.Screen name="Invite" component={Invite} />
            </Stack.Navigator>
          </BehindSheets>
        </Portal.Host>
      </NavigationContainer>
      <Toasts />
    </AccountContext>
  );
}
