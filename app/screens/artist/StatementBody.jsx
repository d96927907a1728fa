import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import Notice from "../../components/Notice";
import Entry from "../../components/results/Entry";
import { SETTLEMENT_TONES } from "../../components/results/tones";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useResultFormat } from "../../hooks/useResultFormat";
import styles from "./StatementBody.styles";

export default function StatementBody({ statement }) {
  const { t } = useTranslation();
  const format = useResultFormat();
  const { period, amountMinor, currency, status, holdReason, lines, history } = statement;
  const amount = format.money(amountMinor, currency);

  return (
    <>
      <View style={styles.head}>
        <Text tone="secondary">{format.month(period)}</Text>
        <Text variant="figure" adjustsFontSizeToFit numberOfLines={1} style={styles.amount}>
          {amount}
        </Text>
        <Badge
          label={t(`artist.status.${status}`)}
          tone={SETTLEMENT_TONES[status]}
          style={styles.status}
        />
      </View>
      {holdReason ? (
        <Notice
          tone="danger"
          icon="pause-circle-outline"
          message={t("artist.reason", { reason: holdReason })}
        />
      ) : null}
      <Card>
        {format.statementFacts(statement).map((fact) => (
          <Entry key={fact.label} tone="secondary" {...fact} />
        ))}
      </Card>
      <Section title={t("artist.works")}>
        <Card>
          {lines.map((line) => (
            <Entry
              key={line.artworkId + line.month}
              variant="workName"
              label={line.title}
              notes={[
                format.exactTime(line.seconds),
                line.late && t("artist.late", { month: format.month(line.month) }),
              ]}
              value={format.money(line.amountMinor, currency)}
            />
          ))}
          <Entry ruled variant="section" label={t("artist.total")} value={amount} />
        </Card>
      </Section>
      <Section title={t("artist.history")}>
        <Card>
          {history.map((step, index) => (
            <Entry
              key={index}
              tone={step === history.at(-1) ? SETTLEMENT_TONES[step.status] : "secondary"}
              label={t(`artist.status.${step.status}`)}
              value={format.date(step.at)}
            />
          ))}
        </Card>
      </Section>
      <Text variant="caption" tone="secondary">
        {t("artist.howSplit")}
      </Text>
    </>
  );
}
