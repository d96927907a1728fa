import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View, useWindowDimensions } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlayFocus } from "../hooks/useOverlayFocus";
import { space } from "../theme";
import IconButton from "./IconButton";
import styles from "./Sheet.styles";
import Text from "./Text";

const MAX_WIDTH = 560;

// On iOS, Paper splits a style over two nested views, so percentages would apply twice.
function getSheetSize(availableWidth, availableHeight, tall) {
  const width = Math.min(availableWidth, MAX_WIDTH);
  return tall
    ? { width, height: availableHeight * 0.88 }
    : { width, maxHeight: availableHeight * 0.92 };
}

/**
 * A black sheet from the bottom. Its children mount on opening, so keep a form's state in a
 * component inside it. `tall` is for children that bring a list of their own.
 */
export default function Sheet({ visible, onClose, title, tall, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(windowSize);
  const focusOnMount = useOverlayFocus(visible);
  const body = [styles.body, { paddingBottom: bottom + space.gutter }];

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
          <Modal
            visible={visible}
            onDismiss={onClose}
            overlayAccessibilityLabel={t("common.dismiss")}
            style={styles.dock}
            contentContainerStyle={[
              styles.sheet,
              getSheetSize(layout.width, layout.height - top, tall),
            ]}
          >
            <View
              collapsable={false}
              role="dialog"
              aria-modal
              aria-label={title}
              aria-hidden={!visible}
              style={styles.dialog}
            >
              <View style={styles.head}>
                <Text
                  ref={focusOnMount}
                  tabIndex={-1}
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  tone="secondary"
                  label={t("common.close")}
                  onPress={onClose}
                />
              </View>
              {tall ? (
                <View style={[body, styles.fill]}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={body}>
                  {children}
                </ScrollView>
              )}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
