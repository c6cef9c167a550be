import {useCallback, useMemo, useState} from 'react';
import {planHurdles} from '../../athletics/hurdles';
import type {Sex} from '../../athletics/types';
import {useAthleteSex} from '../../components/athletes/CurrentAthlete';
import {EmptyState} from '../../components/EmptyState';
import {Labelled} from '../../components/form/Field';
import {NumberField} from '../../components/form/NumberField';
import {limitsOf} from '../../components/form/numberRule';
import {useForm} from '../../components/form/useForm';
import {Body} from '../../components/Frame';
import {Columns} from '../../components/layout';
import {routeIcons} from '../../components/routes';
import {SaveBar} from '../../components/SaveBar';
import {SexSwitch} from '../../components/Segmented';
import {Toggle} from '../../components/Toggle';
import {useLanguage} from '../../contexts/LanguageContext';
import {useCurrentAthlete} from '../../contexts/LogbookContext';
import {NO_RUN, planSchema, runSchema, TARGET} from './hurdleForm';
import {PlanResult} from './PlanResult';
import {RunFields} from './RunFields';

export function HurdlesScreen() {
  const wording = useLanguage();
  const {t} = wording;
  const form = useForm(
    {targetS: '', sex: useCurrentAthlete()?.sex ?? 'M'},
    planSchema,
  );
  const run = useForm({actualS: NO_RUN}, runSchema);
  const [comparing, setComparing] = useState(false);
  const {change} = form;
  const changeSex = useCallback((sex: Sex) => change({sex}), [change]);
  useAthleteSex(changeSex);

  const plan = useMemo(
    () =>
      form.parsed && {
        ...form.parsed,
        ...planHurdles(form.parsed.sex, form.parsed.targetS),
      },
    [form.parsed],
  );
  const planWithRun = useMemo(() => {
    const actualS = run.parsed?.actualS.map(timeS => timeS ?? null);
    if (!plan || !actualS) {
      return null;
    }
    return actualS.some(Boolean) ? {...plan, actualS} : plan;
  }, [plan, run.parsed]);
  const result = comparing ? planWithRun : plan;

  return (
    <>
      <Body>
        <Columns>
          <NumberField
            label={t('hurdles.target')}
            extraKey="colon"
            {...form.field('targetS')}
          />
          <Labelled label={t('sex.label')}>
            <SexSwitch value={form.values.sex} onChange={changeSex} />
          </Labelled>
        </Columns>
        {(plan || comparing) && (
          <Toggle
            label={t('hurdles.compare')}
            value={comparing}
            onChange={setComparing}
          />
        )}
        {comparing && <RunFields field={run.field} />}
        {plan ? (
          <PlanResult record={result ?? plan} />
        ) : (
          <EmptyState
            icon={routeIcons.hurdles}
            message={t('hurdles.empty', limitsOf(wording, TARGET))}
          />
        )}
      </Body>
      <SaveBar
        label={t('hurdles.save')}
        result={result}
        toEntry={(fields, stamp) => ({
          kind: 'plan',
          record: {...stamp, ...fields},
        })}
      />
    </>
  );
}
