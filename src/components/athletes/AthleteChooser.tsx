import {useState} from 'react';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthletes} from '../../contexts/LogbookContext';
import {Button} from '../Button';
import {ChoiceList, SEARCHABLE_FROM} from '../ChoiceList';
import {Dialog, DialogBar} from '../Dialog';
import {AthleteForm} from './AthleteForm';

/** Every athlete, and then "Unassigned". */
export function useAthleteChoices() {
  const {t} = useLanguage();
  return [
    ...useAthletes().map(({id, name}) => ({value: id, label: name})),
    {value: null, label: t('athletes.unassigned')},
  ];
}

interface Props {
  athleteId: string | null;
  onChoose(athleteId: string | null): void;
  onClose(): void;
}

export function AthleteChooser({athleteId, onChoose, onClose}: Props) {
  const {t} = useLanguage();
  const choices = useAthleteChoices();
  const [adding, setAdding] = useState(false);

  function choose(id: string | null) {
    onClose();
    onChoose(id);
  }

  return (
    <Dialog
      title={adding ? t('athletes.add') : t('athletes.choose')}
      tall={!adding && choices.length >= SEARCHABLE_FROM}
      onClose={onClose}>
      {adding ? (
        <AthleteForm onSaved={({id}) => choose(id)} />
      ) : (
        <>
          <ChoiceList choices={choices} value={athleteId} onChange={choose} />
          <DialogBar>
            <Button
              icon="plus"
              label={t('athletes.add')}
              onPress={() => setAdding(true)}
            />
          </DialogBar>
        </>
      )}
    </Dialog>
  );
}
