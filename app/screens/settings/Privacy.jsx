import { useTranslation } from "react-i18next";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { PRIVACY_PARTS } from "../../docs/privacyNotice";

export default function Privacy({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <Text>{t("privacy.summary")}</Text>
      <Section>
        {PRIVACY_PARTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`privacy.parts.${name}.title`)}
            subtitle={t(`privacy.parts.${name}.text`)}
          />
        ))}
        <Row
          danger
          icon="trash-outline"
          title={t("settings.deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Section>
    </Screen>
  );
}
