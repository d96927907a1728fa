import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import styles from "./Versions.styles";

function Version({ label, version, tone }) {
  return (
    <View accessible style={styles.version}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {version}
      </Text>
    </View>
  );
}

export default function Versions({ installed, available }) {
  const { t } = useTranslation();
  return (
    <View style={styles.versions}>
      <Version label={t("deviceAdmin.update.installed")} version={installed} />
      {available ? (
        <>
          <Icon name="arrow-forward" tone="secondary" style={styles.arrow} />
          <Version label={t("deviceAdmin.update.available")} version={available} tone="accent" />
        </>
      ) : (
        <Badge
          icon="checkmark"
          tone="online"
          label={t("deviceAdmin.update.upToDate")}
          style={styles.badge}
        />
      )}
    </View>
  );
}
