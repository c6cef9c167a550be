import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {RoundButton, RoundButtons} from '../../components/RoundButton';
import {useWrite} from '../../components/Toasts';
import {useLanguage} from '../../contexts/LanguageContext';
import type {DrillRunner, DrillState} from '../../tasks/drill/runner';
import {useDoubleTapGuard} from './useDoubleTapGuard';

interface Props extends DrillState {
  runner: DrillRunner;
  complete: boolean;
  onEnd(): void;
}

export function DrillControls({runner, stage, last, complete, onEnd}: Props) {
  const {t} = useLanguage();
  const write = useWrite();
  // Start replaces Pause in the same position, and Skip stays where it is.
  const guardStartOrPause = useDoubleTapGuard();
  const guardSkip = useDoubleTapGuard();

  if (stage.name === 'unsaved') {
    return (
      <Notice
        look="danger"
        message={t('save.failed')}
        action={{label: t('common.retry'), onPress: runner.retrySave}}
      />
    );
  }
  if (complete) {
    return (
      <>
        <Button icon="trophy" label={t('drill.summary')} onPress={onEnd} />
        <Button
          look="secondary"
          label={t('common.redo')}
          disabled={!last}
          onPress={runner.redo}
        />
      </>
    );
  }
  const saving = stage.name === 'saving';
  const resting = stage.name === 'resting';
  return (
    <RoundButtons>
      <RoundButton
        tone="card"
        icon="rotate-right"
        label={t('common.redo')}
        disabled={!last || saving}
        onPress={runner.redo}
      />
      <RoundButton
        large
        icon={resting ? 'pause' : 'play'}
        label={resting ? t('drill.pause') : t('timer.start')}
        disabled={saving}
        onPress={guardStartOrPause(
          resting ? () => runner.pause('cancelled') : runner.start,
        )}
      />
      <RoundButton
        tone="card"
        icon="forward-step"
        label={t('drill.skip')}
        disabled={saving}
        onPress={guardSkip(() => write(runner.skip()))}
      />
    </RoundButtons>
  );
}
