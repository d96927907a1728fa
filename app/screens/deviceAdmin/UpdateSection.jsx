import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Notice from "../../components/Notice";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useFormat } from "../../hooks/useFormat";
import { useOnline } from "../../hooks/useOnline";
import UpdateOutcome from "./UpdateOutcome";
import UpdateProgress from "./UpdateProgress";
import { useUpdate } from "./useUpdate";
import Versions from "./Versions";

function Offer({ release, hasKey, disabled, onApply }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text>{release.notes}</Text>
      <Text variant="caption" tone="secondary">
        {[format.date(release.publishedAt), format.bytes(release.bytes)].join(" · ")}
      </Text>
      {hasKey ? (
        <Button
          icon="arrow-down-circle-outline"
          label={t("deviceAdmin.update.apply")}
          disabled={disabled}
          onPress={onApply}
        />
      ) : (
        <Notice icon="key-outline" message={t("deviceAdmin.update.noKey")} />
      )}
    </>
  );
}

export default function UpdateSection({ admin, player, pass }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { check, apply, isChecking, checkedAt, underWay } = useUpdate(admin, pass);
  const { installedVersion, available, hasKey } = admin;
  const screenAway = player.status === "offline" && !underWay;

  return (
    <Section
      title={t("deviceAdmin.update.title")}
      action={
        <Button
          small
          variant="text"
          label={t("deviceAdmin.update.check")}
          busy={isChecking}
          disabled={!online || Boolean(underWay)}
          onPress={check}
        />
      }
    >
      <Card>
        <Versions
          installed={installedVersion}
          available={underWay?.version ?? available?.version}
        />
        {underWay ? <UpdateProgress update={underWay} /> : <UpdateOutcome admin={admin} />}
        {available && !underWay ? (
          <Offer
            release={available}
            hasKey={hasKey}
            disabled={!online || screenAway}
            onApply={apply}
          />
        ) : null}
        {available && hasKey ? (
          <Text variant="caption" tone="secondary">
            {screenAway ? t("deviceAdmin.update.needsScreen") : t("deviceAdmin.update.hint")}
          </Text>
        ) : null}
      </Card>
      {checkedAt ? (
        <Text role="status" variant="caption" tone="secondary">
          {t("deviceAdmin.update.checked", { time: format.time(checkedAt) })}
        </Text>
      ) : null}
    </Section>
  );
}
