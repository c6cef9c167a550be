import {useLanguage} from '../contexts/LanguageContext';
import {AthleteButton} from './athletes/CurrentAthlete';
import {Button} from './Button';
import {Pinned} from './Frame';
import {Pairs} from './layout';
import {type Saveable, useSave} from './useSave';

/** The foot of every calculator: who the result is for, and Save. */
export function SaveBar<Result extends object>({
  label,
  ...saveable
}: Saveable<Result> & {label?: string}) {
  const {t} = useLanguage();
  const {save, isSaved, prompt} = useSave(saveable);
  return (
    <Pinned>
      <Pairs fitContent>
        <AthleteButton />
        <Button
          icon={isSaved ? 'check' : undefined}
          label={isSaved ? t('save.done') : (label ?? t('common.save'))}
          disabled={saveable.result === null || isSaved}
          onPress={save}
        />
      </Pairs>
      {prompt}
    </Pinned>
  );
}
