import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ACCESS_FLAGS, hasViewingAccess, keepsPlaylists } from "../../../core/access.js";
import { displayName } from "../../../core/accounts.js";
import { renameAccount } from "../../api/accounts";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import NameForm from "../../components/NameForm";
import Sheet from "../../components/Sheet";
import Text from "../../components/Text";
import { useAccount } from "../../context/AccountContext";
import { useServices } from "../../context/ServicesContext";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useOnline } from "../../hooks/useOnline";
import styles from "./AccountCard.styles";

export default function AccountCard() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const account = useAccount();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const [renaming, setRenaming] = useState(false);
  const flags = ACCESS_FLAGS.filter((flag) => account.access[flag]);

  function accessLine() {
    if (!keepsPlaylists(account) || !account.viewingAccessUntil) return t("settings.previewsOnly");
    const date = format.date(account.viewingAccessUntil);
    return hasViewingAccess(account, now)
      ? t("settings.accessUntil", { date })
      : t("settings.accessEnded", { date });
  }

  async function rename(name) {
    await renameAccount(api, name);
    await session.refresh();
    setRenaming(false);
  }

  return (
    <Card>
      <View style={styles.person}>
        <View style={styles.words}>
          <Text variant="heading">{account.displayName}</Text>
          <Text variant="caption" tone="secondary">
            {account.email}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          size={20}
          tone="secondary"
          label={t("settings.changeName")}
          disabled={!online}
          onPress={() => setRenaming(true)}
        />
      </View>
      {flags.length > 0 && (
        <View style={styles.flags}>
          {flags.map((flag) => (
            <Badge key={flag} icon="checkmark" tone="accent" label={t(`settings.flags.${flag}`)} />
          ))}
        </View>
      )}
      <Text variant="caption" tone="secondary">
        {accessLine()}
      </Text>
      <Sheet title={t("settings.changeName")} visible={renaming} onClose={() => setRenaming(false)}>
        <NameForm rule={displayName} initialName={account.displayName} onSave={rename} />
      </Sheet>
    </Card>
  );
}
