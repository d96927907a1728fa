import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { keepsPlaylists } from "../../core/access.js";
import Icon from "../components/Icon";
import { useAccount } from "../context/AccountContext";
import { usePlaylistsKeptWhole } from "../hooks/usePlaylistsKeptWhole";
import Artist from "../screens/artist/Artist";
import Discover from "../screens/discover/Discover";
import Playlists from "../screens/playlists/Playlists";
import Screens from "../screens/screens/Screens";
import Settings from "../screens/settings/Settings";
import { colors, sizes } from "../theme";
import { guardScreen } from "./CrashGuard";
import styles from "./Tabs.styles";

const Tab = createBottomTabNavigator();
const frostedBar = () => (
  <BlurView tint="dark" intensity={60} style={styles.frost}>
    <View style={styles.shade} />
  </BlurView>
);

export default function Tabs() {
  const { t } = useTranslation();
  const account = useAccount();
  const { bottom } = useSafeAreaInsets();
  usePlaylistsKeptWhole({ enabled: keepsPlaylists(account) });

  const tab = (name, component, title, icon) => (
    <Tab.Screen
      name={name}
      component={component}
      options={{
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
      }}
    />
  );

  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarBackground: frostedBar,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
      }}
    >
      {tab("Discover", Discover, t("common.tabs.discover"), "sparkles-outline")}
      {keepsPlaylists(account) &&
        tab("Playlists", Playlists, t("common.tabs.playlists"), "albums-outline")}
      {account.access.screens && tab("Screens", Screens, t("common.tabs.screens"), "tv-outline")}
      {account.access.artist &&
        account.artistId &&
        tab("Artist", Artist, t("common.tabs.artist"), "brush-outline")}
      {tab("Settings", Settings, t("common.tabs.settings"), "options-outline")}
    </Tab.Navigator>
  );
}
