import {useState} from 'react';
import {Button} from '../../components/Button';
import {LoadingState} from '../../components/EmptyState';
import {Body, Frame} from '../../components/Frame';
import type {StackProps} from '../../components/routes';
import {StorageNotice} from '../../components/StorageNotice';
import {useWrite} from '../../components/Toasts';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbookPart} from '../../contexts/LogbookContext';
import {useAppDispatch, useAppSelector} from '../../state/store';
import {storedDrill} from '../../state/storedValue';
import type {Drill} from '../../tasks/documents';
import {DrillRun} from './DrillRun';
import {DrillSetup} from './DrillSetup';

export function DrillScreen({navigation}: StackProps<'drill'>) {
  const {t} = useLanguage();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const allLoaded = useLogbookPart('loaded') === 'all';
  // Stays on screen while its summary slides in.
  const [ended, setEnded] = useState<Drill | null>(null);
  const drill = useAppSelector(state => state.drill) ?? ended;
  // A stored drill's next turn is derived from its trials, so it resumes only
  // after every page has been read. A later read error does not interrupt it.
  const {unread} = useLogbookPart('problems');
  const [isResumePending, setIsResumePending] = useState(drill !== null);
  if (isResumePending && allLoaded && !unread) {
    setIsResumePending(false);
  }

  async function end(ending: Drill) {
    setEnded(ending);
    const cleared = await write(dispatch(storedDrill.save(null)).unwrap());
    if (cleared && navigation.isFocused()) {
      navigation.replace('drillSummary', {drillId: ending.id});
    }
  }

  if (!drill) {
    return <DrillSetup />;
  }
  if (allLoaded && !isResumePending) {
    return <DrillRun drill={drill} onEnd={() => end(drill)} />;
  }
  return (
    <Frame title={t('drill.title')}>
      {allLoaded ? (
        <Body>
          <StorageNotice />
          <Button
            look="secondary"
            label={t('drill.end')}
            onPress={() => end(drill)}
          />
        </Body>
      ) : (
        <LoadingState />
      )}
    </Frame>
  );
}
