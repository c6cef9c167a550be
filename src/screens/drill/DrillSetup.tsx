import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {AddAthleteDialog} from '../../components/athletes/AddAthleteDialog';
import {Button} from '../../components/Button';
import {SliderCard} from '../../components/form/Slider';
import {Body, Frame, Pinned} from '../../components/Frame';
import {Pairs} from '../../components/layout';
import {ChoiceRow} from '../../components/ListRow';
import {Caption, Heading} from '../../components/Text';
import {useWrite} from '../../components/Toasts';
import {Toggle} from '../../components/Toggle';
import {usePreferences} from '../../components/usePreferences';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthletes} from '../../contexts/LogbookContext';
import {useAppDispatch} from '../../state/store';
import {storedDrill} from '../../state/storedValue';
import {DRILL_REST_S, DRILL_ROUNDS} from '../../tasks/documents';

export function DrillSetup() {
  const {t, format} = useLanguage();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const athletes = useAthletes();
  const everyone = athletes.map(({id}) => id);
  const [athleteIds, setAthleteIds] = useState(
    everyone.length === 1 ? everyone : [],
  );
  const [{lastDrillOptions}, changePreferences] = usePreferences();
  const [rounds, setRounds] = useState(lastDrillOptions?.rounds ?? 6);
  const [handsFree, setHandsFree] = useState(Boolean(lastDrillOptions?.restS));
  const [restS, setRestS] = useState(lastDrillOptions?.restS ?? 60);
  const [adding, setAdding] = useState(false);
  const [drillId] = useState(() => uuid());
  const allPicked = athleteIds.length === everyone.length;

  const toggle = (id: string) =>
    setAthleteIds(picked =>
      picked.includes(id)
        ? picked.filter(other => other !== id)
        : [...picked, id],
    );
  const pick = (...ids: string[]) =>
    setAthleteIds(picked => [...new Set([...picked, ...ids])]);

  function begin() {
    const options = {rounds, restS: handsFree ? restS : null};
    const drill = {id: drillId, athleteIds, ...options, turn: 0};
    changePreferences({lastDrillOptions: options});
    write(dispatch(storedDrill.save(drill)).unwrap());
  }

  return (
    <Frame title={t('drill.title')}>
      <Body>
        <SliderCard
          label={t('drill.rounds')}
          range={DRILL_ROUNDS}
          value={rounds}
          valueText={format.number(rounds)}
          onChange={setRounds}
        />
        <Toggle
          label={t('drill.handsFree')}
          hint={t('drill.handsFreeHint')}
          value={handsFree}
          onChange={setHandsFree}
        />
        {handsFree && (
          <SliderCard
            label={t('drill.rest')}
            range={DRILL_REST_S}
            step={5}
            value={restS}
            valueText={format.seconds(restS, 0)}
            onChange={setRestS}
          />
        )}
        <Heading>{t('athletes.title')}</Heading>
        <Pairs fitContent>
          {athletes.length > 1 && (
            <Button
              look="secondary"
              label={allPicked ? t('drill.pickNone') : t('drill.pickAll')}
              onPress={() =>
                allPicked ? setAthleteIds([]) : pick(...everyone)
              }
            />
          )}
          <Button
            look="secondary"
            icon="plus"
            label={t('athletes.add')}
            onPress={() => setAdding(true)}
          />
        </Pairs>
        {athletes.map(({id, name}) => {
          const order = athleteIds.indexOf(id) + 1;
          return (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={name}
              chosen={order > 0}
              figure={order > 0 ? format.number(order) : undefined}
              figureTone="action"
              onPress={() => toggle(id)}
            />
          );
        })}
      </Body>
      <Pinned>
        <Caption centered>
          {athleteIds.length === 0
            ? t('drill.pickHint')
            : joinFacts(
                t('counts.athletes', {count: athleteIds.length}),
                t('counts.starts', {count: athleteIds.length * rounds}),
              )}
        </Caption>
        <Button
          label={t('drill.begin')}
          disabled={athleteIds.length === 0}
          onPress={begin}
        />
      </Pinned>
      {adding && (
        <AddAthleteDialog onAdded={pick} onClose={() => setAdding(false)} />
      )}
    </Frame>
  );
}
