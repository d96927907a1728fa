import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Entry from "../../components/results/Entry";
import ResultsCard from "../../components/results/ResultsCard";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { useResultFormat } from "../../hooks/useResultFormat";

export default function WorkMonths({ months }) {
  const { t } = useTranslation();
  const format = useResultFormat();

  return (
    <>
      <ResultsCard withPlaces months={months} />
      <Section title={t("artist.byMonth")}>
        <Card>
          {[...months].reverse().map((result, index) => (
            <Entry
              key={result.month}
              ruled={index > 0}
              label={format.month(result.month)}
              notes={[format.playsAndScreens(result)]}
              value={format.timeOnView(result.seconds)}
            />
          ))}
        </Card>
      </Section>
      <Text variant="caption" tone="secondary">
        {t("artist.howCounted")}
      </Text>
    </>
  );
}
