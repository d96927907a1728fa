import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import IconButton from "../../components/IconButton";
import Notice from "../../components/Notice";
import Transport from "../../components/Transport";
import { colors } from "../../theme";
import styles from "./PlayerControls.styles";
import ViewToggles from "./ViewToggles";
import WorkCaption from "./WorkCaption";

const SHADING = [colors.scrim, "transparent", "transparent", colors.scrim, colors.scrim];

export default function PlayerControls({
  artwork,
  place,
  view,
  controls,
  stopped,
  preview,
  onView,
  onStep,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function change(changes) {
    controls.show();
    onView(changes);
  }

  function obey(command) {
    controls.show();
    if (command === "next" || command === "prev") onStep(command === "next" ? 1 : -1);
    else onView({ paused: command === "pause" });
  }

  return (
    <>
      {!stopped && (
        <Pressable
          role="button"
          aria-label={t("artwork.controls")}
          aria-expanded={controls.visible}
          onPress={controls.toggle}
          style={StyleSheet.absoluteFill}
        >
          {controls.visible && (
            <LinearGradient
              colors={SHADING}
              locations={[0, 0.2, 0.55, 0.8, 1]}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Pressable>
      )}
      {(controls.visible || stopped) && (
        <SafeAreaView style={styles.overlay}>
          <View style={styles.group}>
            <View style={styles.top}>
              <IconButton
                overPicture
                icon="close"
                label={t("common.close")}
                onPress={() => navigation.goBack()}
              />
              {!stopped && (
                <ViewToggles view={view} hasAudio={artwork.hasAudio} onChange={change} />
              )}
            </View>
            {place?.skipped ? (
              <Notice
                icon="play-skip-forward-outline"
                message={place.skipped}
                style={styles.skipped}
              />
            ) : null}
          </View>
          {(!stopped || Boolean(onStep)) && (
            <View style={styles.group}>
              <WorkCaption artwork={artwork} place={place} preview={preview} />
              {!stopped && children}
              <Transport paused={view.paused} canSkip={Boolean(onStep)} onCommand={obey} />
            </View>
          )}
        </SafeAreaView>
      )}
    </>
  );
}
