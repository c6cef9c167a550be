import {SliderCard} from '../../components/form/Slider';
import {Body, Frame} from '../../components/Frame';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Toggle} from '../../components/Toggle';
import {usePreferences} from '../../components/usePreferences';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import {PAUSE_S} from '../../tasks/documents';
import {runSoundTest} from '../../tasks/start/announce';
import {CalibrationRow} from './CalibrationRow';
import {useRun} from './useRun';
import {useStarter} from './useStarter';

const PAUSES = ['placementS', 'marksS'] as const;

export function TimerOptionsScreen() {
  const {t, format} = useLanguage();
  const device = useDevice();
  const {lines} = useStarter().options();
  const [preferences, changePreferences] = usePreferences();
  const test = useRun<true, object>();

  return (
    <Frame title={t('options.title')}>
      <Body>
        <Notice look="info" icon="mobile" message={t('options.placementTip')} />
        {PAUSES.map(pause => (
          <SliderCard
            key={pause}
            label={t(`options.${pause}`)}
            hint={t(`options.${pause}Hint`)}
            range={PAUSE_S}
            value={preferences[pause]}
            valueText={format.seconds(preferences[pause], 0)}
            onChange={seconds => changePreferences({[pause]: seconds})}
          />
        ))}
        <Toggle
          label={t('options.speakResult')}
          value={preferences.speakResult}
          onChange={speakResult => changePreferences({speakResult})}
        />
        <ListRow
          ground="card"
          icon="volume-high"
          title={test.progress ? t('options.stopTest') : t('options.soundTest')}
          hint={t('options.soundTestHint')}
          trailing={
            <Icon name={test.progress ? 'stop' : 'play'} tone="action" />
          }
          onPress={() =>
            test.progress
              ? test.abort('cancelled')
              : test.begin(true, () => runSoundTest(device, lines))
          }
        />
        <CalibrationRow />
      </Body>
    </Frame>
  );
}
