import { Component } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../components/EmptyState";
import { ServicesContext } from "../context/ServicesContext";
import styles from "./CrashGuard.styles";

function WayBack({ onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fallback}>
      <EmptyState
        icon="bandage-outline"
        title={t("common.crashed.title")}
        message={t("common.crashed.message")}
        action={{ label: t("common.crashed.action"), onPress }}
      />
    </View>
  );
}

class CrashGuard extends Component {
  static contextType = ServicesContext;
  static getDerivedStateFromError = () => ({ crashed: true });
  state = { crashed: false };

  componentDidCatch(error) {
    this.context.crashes.report(error);
  }

  recover = () => {
    const { navigation } = this.props;
    if (navigation.canGoBack()) navigation.goBack();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <WayBack onPress={this.recover} /> : this.props.children;
  }
}

/** A navigator's `screenLayout`: one screen's crash leaves the others standing. */
export const guardScreen = ({ navigation, children }) => (
  <CrashGuard navigation={navigation}>{children}</CrashGuard>
);
