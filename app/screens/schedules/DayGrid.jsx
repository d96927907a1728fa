import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { timeOf } from "../../../core/schedule.js";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { space } from "../../theme";
import { dotted } from "../screens/playerStatus";
import { freeSlotIn } from "./dayBlocks";
import styles from "./grid.styles";
import {
  BlockPicture,
  GroupBlock,
  HourLabels,
  NowLine,
  hoursOf,
  placeOf,
  topOf,
} from "./gridParts";
import { useScheduleWords } from "./useScheduleWords";

export const DAY_SCALE = { firstHour: 0, hourHeight: 52 };

const timesOf = ({ from, to }) => ({ start: timeOf(from), end: timeOf(to) });

// The calendar library's own timeline takes no taps, and knows only English and the phone's zone.
export default function DayGrid({ own, inherited, nowMinute, onAdd, onEdit }) {
  const { t } = useTranslation();
  const words = useScheduleWords();

  function renderHour(hour) {
    const slot = freeSlotIn(hour, own);
    const place = { top: topOf(hour * 60, DAY_SCALE), height: DAY_SCALE.hourHeight };
    if (!slot) return null;
    return (
      <Touchable
        key={hour}
        aria-label={t("schedules.addAt", { time: words.time(timeOf(slot.from)) })}
        onPress={() => onAdd(timesOf(slot))}
        style={[styles.hour, styles.freeHour, place]}
        pressedStyle={styles.pressedHour}
      >
        <Icon name="add" size={16} tone="muted" />
      </Touchable>
    );
  }

  const renderInherited = (block) => (
    <Fragment key={block.key}>
      <GroupBlock block={block} scale={DAY_SCALE} />
      <View style={[styles.captionBehind, { top: topOf(block.from, DAY_SCALE) + space.xs }]}>
        <Text variant="caption" numberOfLines={1}>
          {dotted(block.entry.playlistName, block.entry.targetName)}
        </Text>
      </View>
    </Fragment>
  );

  const renderOwn = (block) => (
    <Touchable
      key={block.key}
      onPress={() => onEdit(block.entry)}
      style={[styles.block, placeOf(block, DAY_SCALE)]}
    >
      <BlockPicture entry={block.entry} />
      <View style={styles.caption}>
        <Text variant="chip" numberOfLines={1} style={styles.captionName}>
          {block.entry.playlistName}
        </Text>
        <Text variant="caption" tabular>
          {words.hours(timesOf(block))}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.grid}>
      <HourLabels scale={DAY_SCALE} every={1} />
      <View style={styles.day}>
        {inherited.map(renderInherited)}
        {hoursOf(DAY_SCALE).map(renderHour)}
        {own.map(renderOwn)}
        {nowMinute !== null && <NowLine minute={nowMinute} scale={DAY_SCALE} />}
      </View>
    </View>
  );
}
