import {useNavigation} from '@react-navigation/native';
import {Body, Pinned} from '../../components/Frame';
import {Pairs} from '../../components/layout';
import {RoundButton, RoundButtons} from '../../components/RoundButton';
import {StatTile} from '../../components/StatTile';
import {StorageNotice} from '../../components/StorageNotice';
import {Toggle} from '../../components/Toggle';
import {usePreferences} from '../../components/usePreferences';
import {NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAppSelector} from '../../state/store';
import {SET_HOLD_MS} from '../../tasks/start/sequence';
import {DeviceNotices} from './DeviceNotices';
import {WordDial} from './dials';
import type {DeviceStatus} from './useDeviceStatus';
import {useOffsetMs} from './useStarter';

const ROUTE_ICONS = {
  speaker: 'volume-high',
  wired: 'headphones',
  bluetooth: 'tower-broadcast',
  other: 'tower-broadcast',
} as const;

interface Props {
  status: DeviceStatus | null;
  onStart(): void;
}

export function ReadyView({status, onStart}: Props) {
  const {t, format} = useLanguage();
  const navigation = useNavigation();
  const offsetMs = useOffsetMs();
  const hasDrill = useAppSelector(state => state.drill !== null);
  const [{randomHold}, changePreferences] = usePreferences();
  const {min, max} = SET_HOLD_MS;
  const inSeconds = (ms: number) => format.number(ms / 1000, 1);
  const hold = randomHold
    ? format.range(inSeconds(min), inSeconds(max))
    : inSeconds((min + max) / 2);

  return (
    <>
      <Body>
        <StorageNotice />
        <DeviceNotices status={status} />
        <WordDial
          icon="person-running"
          title={t('timer.ready')}
          hint={t('timer.layPhone')}
        />
        <Pairs>
          <StatTile
            icon={ROUTE_ICONS[status?.route ?? 'speaker']}
            label={t('timer.route')}
            value={status ? t(`timer.routes.${status.route}`) : NO_VALUE}
          />
          <StatTile
            icon="crosshairs"
            label={t('calibration.title')}
            value={format.ms(offsetMs)}
            onPress={() => navigation.navigate('calibration')}
          />
        </Pairs>
        <Toggle
          label={t('timer.randomHold')}
          hint={t('timer.holdHint', {seconds: format.unit(hold, 's')})}
          value={randomHold}
          onChange={value => changePreferences({randomHold: value})}
        />
      </Body>
      <Pinned>
        <RoundButtons>
          <RoundButton
            tone="card"
            icon="users"
            label={hasDrill ? t('drill.resume') : t('drill.title')}
            onPress={() => navigation.navigate('drill')}
          />
          <RoundButton
            large
            icon="play"
            label={t('timer.start')}
            onPress={onStart}
          />
          <RoundButton
            tone="card"
            icon="sliders"
            label={t('options.title')}
            onPress={() => navigation.navigate('timerOptions')}
          />
        </RoundButtons>
      </Pinned>
    </>
  );
}
