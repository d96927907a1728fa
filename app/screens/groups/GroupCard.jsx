import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { useScheduleWords } from "../schedules/useScheduleWords";
import { PlayerPicture } from "../screens/PlayerRow";
import { dotted } from "../screens/playerStatus";
import StatusLine from "../screens/StatusLine";
import { useMinute } from "../screens/useMinute";
import styles from "./GroupCard.styles";
import { groupTone, onlineLine } from "./groupStatus";

export default function GroupCard({ group, entries, onPress }) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const now = useMinute();

  return (
    <Card onPress={onPress} style={styles.card}>
      {group.previews.length > 0 && (
        <View style={styles.pictures}>
          {group.previews.map((player) => (
            <PlayerPicture key={player.id} player={player} style={styles.picture} />
          ))}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="label">{group.name}</Text>
          <StatusLine
            tone={groupTone(group)}
            text={dotted(onlineLine(group, t), words.onNow(entries, now))}
          />
        </View>
        <Icon name="chevron-forward" tone="secondary" />
      </View>
    </Card>
  );
}
