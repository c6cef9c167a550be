import {memo} from 'react';
import {WIND_EVENTS, type WindEvent} from '../../athletics/types';
import {Select} from '../../components/form/Select';
import {useLanguage} from '../../contexts/LanguageContext';
import {windEventName} from '../eventName';

interface Props {
  value: WindEvent;
  onChange(event: WindEvent): void;
}

export const WindEventSelect = memo(function EventSelect(props: Props) {
  const wording = useLanguage();
  return (
    <Select
      label={wording.t('common.event')}
      choices={WIND_EVENTS.map(value => ({
        value,
        label: windEventName(wording, value),
      }))}
      {...props}
    />
  );
});
