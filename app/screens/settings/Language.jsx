import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../../core/languages.js";
import ChoiceRow from "../../components/ChoiceRow";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";

export default function Language() {
  const { t, i18n } = useTranslation();
  const { language } = useServices();
  return (
    <Screen title={t("settings.language")}>
      <Text variant="caption" tone="secondary">
        {t("settings.languageMessage")}
      </Text>
      <Section>
        {Object.entries(LANGUAGE_NAMES).map(([tag, name]) => (
          <ChoiceRow
            key={tag}
            title={name}
            lang={tag}
            accessibilityLanguage={tag}
            selected={tag === i18n.language}
            onPress={() => language.choose(tag)}
          />
        ))}
      </Section>
    </Screen>
  );
}
