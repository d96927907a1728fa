import { View } from "react-native";
import Badge from "../../components/Badge";
import Text from "../../components/Text";
import { languageName } from "../../utils/languageName";
import styles from "./ArtworkWords.styles";

export default function ArtworkWords({ artwork }) {
  const spoken = { lang: artwork.sourceLang, accessibilityLanguage: artwork.sourceLang };
  return (
    <View>
      <Text role="heading" aria-level={1} variant="workTitle" {...spoken}>
        {artwork.title}
      </Text>
      <Text tone="secondary">{artwork.artistName}</Text>
      {artwork.description ? (
        <View style={styles.description}>
          <Text selectable {...spoken}>
            {artwork.description}
          </Text>
          <Badge label={languageName(artwork.sourceLang)} style={styles.language} />
        </View>
      ) : null}
    </View>
  );
}
