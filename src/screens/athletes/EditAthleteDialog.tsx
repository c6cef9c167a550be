import {useState} from 'react';
import {AthleteForm} from '../../components/athletes/AthleteForm';
import {Button} from '../../components/Button';
import {Dialog, DialogBody} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbook} from '../../contexts/LogbookContext';
import type {Athlete} from '../../tasks/records/schemas';

interface Props {
  athlete: Athlete;
  onClose(): void;
  onDeleted(): void;
}

export function EditAthleteDialog({athlete, onClose, onDeleted}: Props) {
  const {t} = useLanguage();
  const logbook = useLogbook();
  const [step, setStep] = useState<'edit' | 'ask' | 'deleting'>('edit');
  const [refusal, setRefusal] = useState<string | null>(null);
  const deleting = step === 'deleting';

  async function remove(records: 'keep' | 'delete') {
    setStep('deleting');
    const result = await logbook
      .deleteAthlete(athlete.id, records)
      .catch(() => null);
    if (result?.ok) {
      onDeleted();
    } else {
      setStep('ask');
      setRefusal(result ? t('storage.incomplete') : t('save.failed'));
    }
  }

  if (step === 'edit') {
    return (
      <Dialog title={t('athletes.edit')} onClose={onClose}>
        <AthleteForm athlete={athlete} onSaved={onClose}>
          <Button
            look="onCard"
            icon="trash"
            label={t('athletes.delete')}
            onPress={() => setStep('ask')}
          />
        </AthleteForm>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('athletes.delete')}
      onClose={deleting ? undefined : onClose}>
      <DialogBody>
        <Text>{t('athletes.deleteQuestion', {name: athlete.name})}</Text>
        {deleting && <Notice look="info" message={t('common.working')} />}
        {!deleting && refusal && <Notice look="danger" message={refusal} />}
        <Button
          look="danger"
          label={t('athletes.deleteRecords')}
          disabled={deleting}
          onPress={() => remove('delete')}
        />
        <Button
          label={t('athletes.keepRecords')}
          disabled={deleting}
          onPress={() => remove('keep')}
        />
        <Button
          look="onCard"
          label={t('common.cancel')}
          disabled={deleting}
          onPress={onClose}
        />
      </DialogBody>
    </Dialog>
  );
}
