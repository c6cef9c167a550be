import {useState} from 'react';
import {LoadingState} from '../../components/EmptyState';
import {Frame} from '../../components/Frame';
import type {StackProps} from '../../components/routes';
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
  return allLoaded ? (
    <DrillRun drill={drill} onEnd={() => end(drill)} />
  ) : (
    <Frame title={t('drill.title')}>
      <LoadingState />
    </Frame>
  );
}
