import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState } from "react";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../theme";
import { useOnline } from "./useOnline";

/** Props for a screen's list: gutters, room for the bars below, and pull to refresh. */
export function useScrollProps({ onRefresh, gutter = space.gutter } = {}) {
  const { bottom } = useSafeAreaInsets();
  const tabBar = use(BottomTabBarHeightContext);
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: "handled",
    indicatorStyle: "white",
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingBottom: (tabBar ?? bottom) + space.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing && online}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
}
