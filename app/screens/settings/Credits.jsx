import { useTranslation } from "react-i18next";
import Icon from "../../components/Icon";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { CREDITS } from "../../docs/credits";

export default function Credits() {
  const { t } = useTranslation();
  const { screen } = useServices();
  return (
    <Screen title={t("settings.credits.title")}>
      <Text tone="secondary">{t("settings.credits.message")}</Text>
      {Object.entries(CREDITS).map(([kind, credits]) => (
        <Section key={kind} title={t(`settings.credits.kinds.${kind}`)}>
          {credits.map(({ name, licence, url }) => (
            <Row
              key={name}
              role="link"
              title={name}
              subtitle={licence}
              trailing={<Icon name="open-outline" size={18} tone="secondary" />}
              onPress={() => screen.openInBrowser(url)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
