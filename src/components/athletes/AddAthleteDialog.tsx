import {useLanguage} from '../../contexts/LanguageContext';
import {Dialog} from '../Dialog';
import {AthleteForm} from './AthleteForm';

interface Props {
  onAdded(athleteId: string): void;
  /** Also called after the athlete has been saved. */
  onClose(): void;
}

export function AddAthleteDialog({onAdded, onClose}: Props) {
  const {t} = useLanguage();
  return (
    <Dialog title={t('athletes.add')} onClose={onClose}>
      <AthleteForm
        onSaved={({id}) => {
          onClose();
          onAdded(id);
        }}
      />
    </Dialog>
  );
}
