import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../hooks/useOnline";
import { useScrollProps } from "../hooks/useScrollProps";
import Notice from "./Notice";
import styles from "./Screen.styles";
import ScreenHeader from "./ScreenHeader";

/**
 * The frame of every screen: safe areas, the offline banner, the header and a scrolling column.
 * `large` is for tabs. A screen with a list of its own sets `scroll={false}` and gives the list
 * `useScrollProps()`.
 */
export default function Screen({ title, large, action, wide, scroll = true, onRefresh, children }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { top, left, right } = useSafeAreaInsets();
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ onRefresh });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, wide && styles.wide]}>
        {online ? null : (
          <Notice
            icon="cloud-offline-outline"
            message={t("common.offlineBanner")}
            style={styles.banner}
          />
        )}
        <ScreenHeader title={title} large={large} action={action} />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[contentContainerStyle, styles.content]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
