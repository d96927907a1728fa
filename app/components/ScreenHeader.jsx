import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "./IconButton";
import styles from "./ScreenHeader.styles";
import Text from "./Text";

export default function ScreenHeader({ title, large, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (large) {
    return (
      <View style={styles.large}>
        <Text role="heading" aria-level={1} variant="display">
          {title}
        </Text>
        {action}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {navigation.canGoBack() ? (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
        ) : null}
      </View>
      {title ? (
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          centered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>{action}</View>
    </View>
  );
}
