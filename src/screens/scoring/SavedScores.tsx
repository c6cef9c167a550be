import {memo, useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {Heading} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useRecords} from '../../contexts/LogbookContext';
import {RecordRow} from '../history/RecordRow';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export const SavedScores = memo(function SavedConversions() {
  const {t} = useLanguage();
  const {entries} = useRecords();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const saved = useMemo(
    () => entries.filter(entry => entry.kind === 'conversion'),
    [entries],
  );

  return (
    <>
      {saved.length > 0 && <Heading>{t('scoring.saved')}</Heading>}
      {saved.slice(0, shown).map(entry => (
        <RecordRow key={entry.record.id} entry={entry} dated />
      ))}
      {saved.length > shown && (
        <Button
          look="secondary"
          label={t('common.showMore')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
});
