import { View } from "react-native";
import ArtworkPicture from "../../components/ArtworkPicture";
import styles from "./PlaylistCover.styles";

/** The first work large, with the next two beside it. */
export default function PlaylistCover({ works: [first, ...others], style }) {
  return (
    <View style={[styles.cover, style]}>
      <ArtworkPicture large artwork={first} style={styles.first} />
      {others.length > 0 && (
        <View style={styles.others}>
          {others.slice(0, 2).map((artwork) => (
            <ArtworkPicture key={artwork.id} artwork={artwork} style={styles.other} />
          ))}
        </View>
      )}
    </View>
  );
}
