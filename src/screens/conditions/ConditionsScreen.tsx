import {useCallback, useMemo, useState} from 'react';
import {adjustTime, EVENT_SEX, WIND_RANGE} from '../../athletics/conditions';
import {parseNumber} from '../../athletics/marks';
import {clamp} from '../../athletics/range';
import type {Sex, WindEvent} from '../../athletics/types';
import {useAthleteSex} from '../../components/athletes/CurrentAthlete';
import {EmptyState} from '../../components/EmptyState';
import {Labelled} from '../../components/form/Field';
import {NumberField} from '../../components/form/NumberField';
import {Slider} from '../../components/form/Slider';
import {useForm} from '../../components/form/useForm';
import {Body} from '../../components/Frame';
import {Columns} from '../../components/layout';
import {routeIcons} from '../../components/routes';
import {SaveBar} from '../../components/SaveBar';
import {SexSwitch} from '../../components/Segmented';
import {Toggle} from '../../components/Toggle';
import {NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useCurrentAthlete} from '../../contexts/LogbookContext';
import {useTheme} from '../../contexts/ThemeContext';
import {AdjustmentResult} from './AdjustmentResult';
import {conditionsSchema, emptyForm, eventFor} from './conditionsForm';
import {WindEventSelect} from './WindEventSelect';

/** The picker cannot wrap, so event names get the wider column. */
const COLUMN_SHARES = [1.55, 1];

export function ConditionsScreen() {
  const wording = useLanguage();
  const {t, format} = wording;
  const {largeText} = useTheme();
  const form = useForm(
    emptyForm(useCurrentAthlete()?.sex ?? 'M'),
    conditionsSchema,
  );
  const {values, parsed, change} = form;
  const [noReading, setNoReading] = useState(false);
  const changeSex = useCallback(
    (sex: Sex) => change({sex, event: eventFor(values.event, sex)}),
    [change, values.event],
  );
  const changeEvent = useCallback(
    (event: WindEvent) => {
      setNoReading(false);
      change({event, sex: EVENT_SEX[event] ?? values.sex});
    },
    [change, values.sex],
  );
  const changeWind = useCallback(
    (windMs: number) => change({windMs: format.typed(windMs, 1)}),
    [change, format],
  );
  useAthleteSex(changeSex);

  const result = useMemo(() => {
    if (!parsed) {
      return null;
    }
    const {windMs = null, altitudeM = 0} = parsed;
    const race = {...parsed, windMs, altitudeM};
    return {...race, ...adjustTime(race)};
  }, [parsed]);

  const typedWind = parseNumber(values.windMs, {decimals: 1, signed: true});
  const sliderMs = typedWind.ok ? clamp(typedWind.value, WIND_RANGE) : 0;

  return (
    <>
      <Body>
        <Columns shares={COLUMN_SHARES}>
          <WindEventSelect value={values.event} onChange={changeEvent} />
          <NumberField
            label={t('common.time')}
            unit="s"
            {...form.field('timeS')}
          />
        </Columns>
        <Columns shares={COLUMN_SHARES}>
          <Labelled label={t('sex.label')}>
            <SexSwitch value={values.sex} onChange={changeSex} />
          </Labelled>
          <NumberField
            label={t('conditions.altitude')}
            placeholder={format.number(0)}
            unit="m"
            {...form.field('altitudeM')}
          />
        </Columns>
        <NumberField
          label={t('conditions.windField')}
          placeholder={largeText ? NO_VALUE : t('conditions.noReading')}
          extraKey="sign"
          readOnly={noReading}
          {...form.field('windMs')}
        />
        {!noReading && (
          <Slider
            label={t('conditions.wind')}
            value={sliderMs}
            valueText={format.unit(format.signed(sliderMs, 1), 'mps')}
            range={WIND_RANGE}
            step={0.1}
            onChange={changeWind}
          />
        )}
        {values.event === '200' && (
          <Toggle
            label={t('conditions.noReading')}
            value={noReading}
            onChange={absent => {
              setNoReading(absent);
              form.change({windMs: ''});
            }}
          />
        )}
        {result ? (
          <AdjustmentResult record={result} />
        ) : (
          <EmptyState
            icon={routeIcons.conditions}
            message={t('conditions.empty')}
          />
        )}
      </Body>
      <SaveBar
        result={result}
        toEntry={(fields, stamp) => ({
          kind: 'adjustment',
          record: {...stamp, ...fields},
        })}
      />
    </>
  );
}
