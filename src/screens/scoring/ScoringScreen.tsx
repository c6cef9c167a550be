import {useMemo} from 'react';
import {handCorrectionS} from '../../athletics/conversion';
import {tablesFor} from '../../athletics/scoring';
import {VENUES} from '../../athletics/types';
import {useAthleteSex} from '../../components/athletes/CurrentAthlete';
import {Dropdown} from '../../components/Dropdown';
import {EmptyState} from '../../components/EmptyState';
import {NumberField} from '../../components/form/NumberField';
import {useForm} from '../../components/form/useForm';
import {Body} from '../../components/Frame';
import {Columns, Pairs} from '../../components/layout';
import {routeIcons} from '../../components/routes';
import {SaveBar} from '../../components/SaveBar';
import {Segmented, SexSwitch} from '../../components/Segmented';
import {Toggle} from '../../components/Toggle';
import {useLanguage} from '../../contexts/LanguageContext';
import {useCurrentAthlete} from '../../contexts/LogbookContext';
import {eventName} from '../eventName';
import {MARK_UNITS, markText} from './markText';
import {SavedScores} from './SavedScores';
import {ScoreResult} from './ScoreResult';
import {
  emptyForm,
  type Score,
  scoreOf,
  scoringSchema,
  tableOf,
} from './scoringForm';

/** A walker's 3:45:12.34 needs more room than 1400 does. */
const FIELD_SHARES = [1.9, 1];

export function ScoringScreen() {
  const wording = useLanguage();
  const {t, format} = wording;
  const form = useForm(
    emptyForm(useCurrentAthlete()?.sex ?? 'M'),
    scoringSchema,
  );
  const {values, parsed} = form;
  const table = tableOf(values);
  const handS = handCorrectionS(table);
  const score = useMemo(
    () => parsed && scoreOf(values, parsed.typed),
    [values, parsed],
  );
  const events = useMemo(
    () =>
      tablesFor(values.sex, values.venue).map(({eventKey, group}) => ({
        value: eventKey,
        label: eventName(wording, eventKey),
        group: wording.t(`scoring.groups.${group}`),
      })),
    [wording, values.sex, values.venue],
  );

  /** Points carry over to another event; a mark would mean nothing there. */
  function changeTable(patch: Partial<typeof values>) {
    const leavesMark =
      values.direction === 'toPoints' &&
      tableOf({...values, ...patch}).eventKey !== table.eventKey;
    form.change(leavesMark ? {...patch, typed: ''} : patch);
  }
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
        <Pairs>
          <SexSwitch value={values.sex} onChange={sex => changeTable({sex})} />
          <Segmented
            label={t('scoring.venue')}
            choices={VENUES.map(value => ({
              value,
              label: t(`scoring.${value}`),
            }))}
            value={values.venue}
            onChange={venue => changeTable({venue})}
          />
        </Pairs>
        <Dropdown
          label={t('common.event')}
          icon="flag-checkered"
          choices={events}
          value={table.eventKey}
          onChange={eventKey => changeTable({eventKey})}
        />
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
