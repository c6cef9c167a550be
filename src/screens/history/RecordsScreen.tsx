import {useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Frame} from '../../components/Frame';
import {routeIcons, type StackProps} from '../../components/routes';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName, useRecords} from '../../contexts/LogbookContext';
import {findEntries} from '../../tasks/records/queries';
import {RecordList} from './RecordList';

export function RecordsScreen({route: {params}}: StackProps<'records'>) {
  const {t} = useLanguage();
  const {entries} = useRecords();
  const found = useMemo(() => findEntries(entries, params), [entries, params]);
  return (
    <Frame title={useAthleteName(params.athleteId)}>
      <RecordList
        entries={found}
        empty={
          <EmptyState icon={routeIcons.history} message={t('history.empty')} />
        }
      />
    </Frame>
  );
}
