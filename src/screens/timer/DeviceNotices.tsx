import {Notice} from '../../components/Notice';
import {useLanguage} from '../../contexts/LanguageContext';
import {isTimedRoute} from '../../tasks/start/sequence';
import type {DeviceStatus} from './useDeviceStatus';

export function DeviceNotices({status}: {status: DeviceStatus | null}) {
  const {t} = useLanguage();
  if (!status) {
    return null;
  }
  const {route, hasSensor, muted, silent} = status;
  return (
    <>
      {!isTimedRoute(route) && (
        <Notice icon="tower-broadcast" message={t('timer.reasons.wireless')} />
      )}
      {!hasSensor && <Notice message={t('timer.reasons.no_sensor')} />}
      {(muted || silent) && (
        <Notice
          icon="volume-xmark"
          message={muted ? t('timer.muted') : t('timer.silent')}
        />
      )}
    </>
  );
}
