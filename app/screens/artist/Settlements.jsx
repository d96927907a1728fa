import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Entry from "../../components/results/Entry";
import SettlementRow from "../../components/results/SettlementRow";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { useResultFormat } from "../../hooks/useResultFormat";
import styles from "./Settlements.styles";
import ShowMore from "./ShowMore";

export default function Settlements({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useResultFormat();
  const { items, totals } = query.data;

  return (
    <Section title={t("artist.settlements")}>
      {items.length === 0 ? (
        <Row
          icon="document-text-outline"
          title={t("artist.noSettlements")}
          subtitle={t("artist.noSettlementsHelp")}
        />
      ) : (
        <Card style={styles.totals}>
          {totals.map(({ currency, amountMinor, paidMinor }) => (
            <Entry
              key={currency}
              label={t("artist.totalIn", { currency })}
              notes={[t("artist.paidSoFar", { amount: format.money(paidMinor, currency) })]}
              value={format.money(amountMinor, currency)}
            />
          ))}
        </Card>
      )}
      {items.map((settlement) => (
        <SettlementRow
          key={settlement.id}
          settlement={settlement}
          onPress={() => navigation.navigate("Statement", { id: settlement.id })}
        />
      ))}
      <ShowMore query={query} />
    </Section>
  );
}
