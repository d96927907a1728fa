import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import OwnWorkRow from "../../components/results/OwnWorkRow";
import Section from "../../components/Section";
import Text from "../../components/Text";
import ShowMore from "./ShowMore";

export default function OwnWorks({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t("artist.works")}
      action={
        <Text variant="caption" tone="secondary">
          {t("artist.thisMonth")}
        </Text>
      }
    >
      {query.data.items.map((work) => (
        <OwnWorkRow
          key={work.artworkId}
          work={work}
          onPress={() => navigation.navigate("WorkResults", { id: work.artworkId })}
        />
      ))}
      <ShowMore query={query} />
    </Section>
  );
}
