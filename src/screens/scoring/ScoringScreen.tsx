import {useCallback, useMemo} from 'react';
import {handCorrectionS} from '../../athletics/conversion';
import {useAthleteSex} from '../../components/athletes/CurrentAthlete';
import {EmptyState} from '../../components/EmptyState';
import {NumberField} from '../../components/form/NumberField';
import {useForm} from '../../components/form/useForm';
import {Body} from '../../components/Frame';
import {Columns} from '../../components/layout';
import {routeIcons} from '../../components/routes';
import {SaveBar} from '../../components/SaveBar';
import {Toggle} from '../../components/Toggle';
import {useLanguage} from '../../contexts/LanguageContext';
import {useCurrentAthlete} from '../../contexts/LogbookContext';
import {MARK_UNITS, markText} from './markText';
import {SavedScores} from './SavedScores';
import {ScoreResult} from './ScoreResult';
import {
  emptyForm,
  type Score,
  scoreOf,
  scoringSchema,
  selectTable,
  type TableKey,
  tableOf,
} from './scoringForm';
import {TableSelector} from './TableSelector';

/** A walker's 3:45:12.34 needs more room than 1400 does. */
const FIELD_SHARES = [1.9, 1];

export function ScoringScreen() {
  const wording = useLanguage();
  const {t, format} = wording;
  const form = useForm(
    emptyForm(useCurrentAthlete()?.sex ?? 'M'),
    scoringSchema,
  );
  const {values, parsed, setValues} = form;
  const table = tableOf(values);
  const handS = handCorrectionS(table);
  const score = useMemo(
    () => parsed && scoreOf(values, parsed.typed),
    [values, parsed],
  );
  const changeTable = useCallback(
    (patch: Partial<TableKey>) =>
      setValues(previous => selectTable(previous, patch)),
    [setValues],
  );
  useAthleteSex(sex => changeTable({sex}));

  const fieldFor = (direction: Score['direction'], filled: string | null) =>
    direction === values.direction
      ? form.field('typed')
      : {
          value: filled ?? '',
          onChangeText(typed: string) {
            form.change({direction});
            form.field('typed').onChangeText(typed);
          },
        };

  return (
    <>
      <Body>
        <TableSelector table={table} onChange={changeTable} />
        <Columns shares={FIELD_SHARES}>
          <NumberField
            label={t('scoring.performance')}
            unit={MARK_UNITS[table.unit]}
            extraKey={table.unit === 'time' ? 'colon' : undefined}
            {...fieldFor(
              'toPoints',
              score && markText(format, table, score.mark, score.handTimed),
            )}
          />
          <NumberField
            label={t('scoring.points')}
            inputMode="numeric"
            {...fieldFor('toMark', score && format.number(score.points))}
          />
        </Columns>
        {handS !== null && (
          <Toggle
            label={t('scoring.handTimed')}
            hint={
              values.handTimed
                ? t('scoring.handHint', {seconds: format.seconds(handS)})
                : undefined
            }
            value={values.handTimed}
            onChange={handTimed => form.change({handTimed})}
          />
        )}
        {score ? (
          <ScoreResult record={score} />
        ) : (
          <EmptyState icon={routeIcons.scoring} message={t('scoring.empty')} />
        )}
        <SavedScores />
      </Body>
      <SaveBar
        result={score}
        toEntry={(fields, stamp) => ({
          kind: 'conversion',
          record: {...stamp, ...fields},
        })}
      />
    </>
  );
}
