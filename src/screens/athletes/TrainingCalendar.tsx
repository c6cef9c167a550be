import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {Caption, Heading, Text} from '../../components/Text';
import {Touch} from '../../components/Touch';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space, TOUCH_TARGET} from '../../theme/metrics';

/** Extends a day to 48 dp on a 320 dp screen, where a column is 40 dp wide. */
const DAY_HIT_SLOP = {left: 4, right: 4};

const daysOf = (week: Date) =>
  Array.from({length: 7}, (_, index) => startOfDay(addDays(week, index)));

interface Props {
  /** The number of records on each training day, by its midnight, newest first. */
  counts: ReadonlyMap<number, number>;
  onOpen(day: number): void;
}

export function TrainingCalendar({counts, onOpen}: Props) {
  const {t, format} = useLanguage();
  const {colors} = useTheme();
  const [latestDay = Date.now()] = counts.keys();
  const [month, setMonth] = useState(() => startOfMonth(latestDay));
  const weeks = eachWeekOfInterval(
    {start: month, end: endOfMonth(month)},
    {weekStartsOn: format.weekStartsOn},
  ).map(daysOf);

  function cell(day: Date) {
    const key = day.getTime();
    const frame = [styles.cell, {borderColor: colors.card}];
    if (!isSameMonth(day, month)) {
      return <View key={key} style={frame} />;
    }
    const count = counts.get(key);
    const number = format.number(day.getDate());
    return count ? (
      <Touch
        key={key}
        aria-label={t('common.labelled', {
          label: format.date(day),
          value: t('counts.records', {count}),
        })}
        hitSlop={DAY_HIT_SLOP}
        style={[frame, {backgroundColor: colors.action}]}
        onPress={() => onOpen(key)}>
        <Caption tone="onAction">{number}</Caption>
      </Touch>
    ) : (
      <View key={key} style={[frame, {backgroundColor: colors.row}]}>
        <Text variant="caption">{number}</Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.week}>
        <IconButton
          icon="chevron-left"
          label={t('stats.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Heading centered grow>
          {format.month(month)}
        </Heading>
        <IconButton
          icon="chevron-right"
          label={t('stats.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {weeks[0]?.map(day => (
          <Caption key={day.getDay()} centered grow>
            {format.weekday(day)}
          </Caption>
        ))}
      </Row>
      {weeks.map((days, index) => (
        <Row key={index} style={styles.week}>
          {days.map(cell)}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.xs, gap: 0},
  week: {gap: 0},
  // The border is the gap, so that a tap between two days still lands on one.
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
