import {StyleSheet, View} from 'react-native';
import {convertMark} from '../../athletics/conversion';
import {equalMarks} from '../../athletics/relatedEvents';
import {POINTS_RANGE} from '../../athletics/scoring';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {Notice} from '../../components/Notice';
import {Caption, Text} from '../../components/Text';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {space} from '../../theme/metrics';
import {eventName} from '../eventName';
import {markText, markWithUnit} from './markText';
import {type Score, tableOf} from './scoringForm';

export function ScoreResult({record}: {record: Score}) {
  const wording = useLanguage();
  const {t, format} = wording;
  const {mark, points, handTimed, direction} = record;
  const table = tableOf(record);
  const {capped, sharedBy, earns} = convertMark(table, mark, handTimed);
  const equals = equalMarks(table, points);
  const write = (value: number) => markText(format, table, value, handTimed);
  const name = eventName(wording, table.eventKey);

  return (
    <>
      <Card>
        {direction === 'toPoints' ? (
          <Figure
            label={joinFacts(
              name,
              markWithUnit(format, table, mark, handTimed),
            )}
            value={format.number(points)}
            hint={t('units.points')}
          />
        ) : (
          <Figure
            label={joinFacts(
              name,
              format.unit(format.number(points), 'points'),
            )}
            value={write(mark)}
          />
        )}
        {earns !== points && (
          <Caption centered>
            {t('scoring.noExactMark', {points: format.number(earns)})}
          </Caption>
        )}
        {points === 0 && <Caption centered>{t('scoring.zero')}</Caption>}
        {sharedBy && (
          <Caption centered>
            {t('scoring.sharedBy', {
              range: format.range(write(sharedBy.min), write(sharedBy.max)),
            })}
          </Caption>
        )}
      </Card>
      {capped && (
        <Notice
          message={t('scoring.capped', {
            points: format.number(POINTS_RANGE.max),
          })}
        />
      )}
      {equals.length > 0 && (
        <Card>
          <Caption role="heading">{t('scoring.worthTheSame')}</Caption>
          <View style={styles.equals}>
            {equals.map(equal => (
              <View accessible key={equal.table.eventKey} style={styles.equal}>
                <Text variant="strong">
                  {markWithUnit(format, equal.table, equal.mark)}
                </Text>
                <Caption centered>
                  {eventName(wording, equal.table.eventKey)}
                </Caption>
              </View>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  equals: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  equal: {flexGrow: 1, maxWidth: '100%', alignItems: 'center'},
});
