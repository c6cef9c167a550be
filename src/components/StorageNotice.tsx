import {useLanguage} from '../contexts/LanguageContext';
import {useLogbook, useLogbookPart} from '../contexts/LogbookContext';
import {damageAcknowledged, readDocuments} from '../state/documents';
import {useAppDispatch, useAppSelector} from '../state/store';
import {Notice} from './Notice';

/** Tells of anything stored that could not be opened. */
export function StorageNotice() {
  const {t} = useLanguage();
  const dispatch = useAppDispatch();
  const logbook = useLogbook();
  const inRecords = useLogbookPart('problems');
  const inDocuments = useAppSelector(state => state.documentProblems);

  const actions = {
    unread: {
      label: t('common.retry'),
      onPress() {
        logbook.retry();
        dispatch(readDocuments());
      },
    },
    damaged: {
      label: t('common.ok'),
      onPress() {
        logbook.acknowledgeDamage();
        dispatch(damageAcknowledged());
      },
    },
    newer: undefined,
  };

  return (['unread', 'damaged', 'newer'] as const)
    .filter(problem => inRecords[problem] || inDocuments[problem])
    .map(problem => (
      <Notice
        key={problem}
        message={t(`storage.${problem}`)}
        action={actions[problem]}
      />
    ));
}
