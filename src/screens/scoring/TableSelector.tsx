import {memo} from 'react';
import {type ScoringTable, tablesFor} from '../../athletics/scoring';
import {VENUES} from '../../athletics/types';
import {Dropdown} from '../../components/Dropdown';
import {Columns} from '../../components/layout';
import {Segmented, SexSwitch} from '../../components/Segmented';
import {useLanguage} from '../../contexts/LanguageContext';
import {eventName} from '../eventName';
import type {TableKey} from './scoringForm';

interface Props {
  table: ScoringTable;
  onChange(patch: Partial<TableKey>): void;
}

export const TableSelector = memo(function ScoringTableSelector({
  table,
  onChange,
}: Props) {
  const wording = useLanguage();
  const {t} = wording;
  return (
    <>
      <Columns>
        <SexSwitch value={table.sex} onChange={sex => onChange({sex})} />
        <Segmented
          label={t('scoring.venue')}
          choices={VENUES.map(value => ({value, label: t(`scoring.${value}`)}))}
          value={table.venue}
          onChange={venue => onChange({venue})}
        />
      </Columns>
      <Dropdown
        label={t('common.event')}
        icon="flag-checkered"
        choices={tablesFor(table.sex, table.venue).map(({eventKey, group}) => ({
          value: eventKey,
          label: eventName(wording, eventKey),
          group: t(`scoring.groups.${group}`),
        }))}
        value={table.eventKey}
        onChange={eventKey => onChange({eventKey})}
      />
    </>
  );
});
