import {describeEvent} from '../athletics/eventNames';
import type {WindEvent} from '../athletics/types';
import type {Wording} from '../contexts/LanguageContext';

export function eventName({t, format}: Wording, eventKey: string) {
  const {pattern, distance = 0} = describeEvent(eventKey);
  return pattern === 'miles'
    ? t('events.miles', {count: distance})
    : t(`events.${pattern}`, {distance: format.number(distance)});
}

export const windEventName = (wording: Wording, event: WindEvent) =>
  eventName(wording, event.replace(/\d+/, '$&m'));
