import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { sizes, space } from "../theme";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";
import styles from "./Toasts.styles";

function ToastCard({ message, failed, action }) {
  useAnnouncement(message);
  function act() {
    Toast.hide();
    action.onPress();
  }
  return (
    <View role={failed ? "alert" : "status"} style={styles.toast}>
      <Icon
        name={failed ? "alert-circle-outline" : "checkmark-circle-outline"}
        tone={failed ? "danger" : "accent"}
      />
      <Text variant="chip" style={styles.message}>
        {message}
      </Text>
      {action ? <Button small variant="text" label={action.label} onPress={act} /> : null}
    </View>
  );
}

const CONFIG = { oriel: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

export default function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="oriel"
      position="bottom"
      bottomOffset={bottom + sizes.tabBar + space.md}
    />
  );
}
