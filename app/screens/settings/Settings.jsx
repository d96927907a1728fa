import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../../core/languages.js";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import DownloadsRow from "../downloads/DownloadsRow";
import WeatherLocationRow from "../weather/WeatherLocationRow";
import AccountCard from "./AccountCard";
import SignOutRow from "./SignOutRow";

export default function Settings({ navigation }) {
  const { t, i18n } = useTranslation();
  const { session } = useServices();
  const opens = (name) => () => navigation.navigate(name);

  return (
    <Screen large title={t("common.tabs.settings")} onRefresh={session.refresh}>
      <AccountCard />
      <Section title={t("settings.preferences")}>
        <Row
          icon="language-outline"
          title={t("settings.language")}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          onPress={opens("Language")}
        />
        <WeatherLocationRow />
        <DownloadsRow />
      </Section>
      <Section title={t("settings.about")}>
        <Row
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          onPress={opens("Privacy")}
        />
        <Row icon="ribbon-outline" title={t("settings.credits.title")} onPress={opens("Credits")} />
      </Section>
      <Section title={t("settings.account")}>
        <Row
          icon="key-outline"
          title={t("settings.password.title")}
          onPress={opens("ChangePassword")}
        />
        <SignOutRow />
        <Row
          danger
          icon="trash-outline"
          title={t("settings.deletion.title")}
          onPress={opens("DeleteAccount")}
        />
      </Section>
      <Text centered variant="caption" tone="secondary">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
